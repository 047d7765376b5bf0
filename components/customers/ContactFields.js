import { TextBox } from '../common/fields/TextField';

export function ContactFields({ field }) {
  return (
    <>
      <TextBox label="Name" kind="name" {...field('name')} />
      <TextBox label="Email" kind="email" {...field('email')} />
      <TextBox label="Phone" kind="phone" {...field('phone')} />
    </>
  );
}
