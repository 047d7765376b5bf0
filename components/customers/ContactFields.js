import { TextField } from '../common/fields/TextField';

export function ContactFields({ field }) {
  return (
    <>
      <TextField label="Name" kind="name" {...field('name')} />
      <TextField label="Email" kind="email" {...field('email')} />
      <TextField label="Phone" kind="phone" {...field('phone')} />
    </>
  );
}
