import { Field } from '../common/Field';

export function ContactFields({ field }) {
  return (
    <>
      <Field label="Name" kind="name" {...field('name')} />
      <Field label="Email" kind="email" {...field('email')} />
      <Field label="Phone" kind="phone" {...field('phone')} />
    </>
  );
}
