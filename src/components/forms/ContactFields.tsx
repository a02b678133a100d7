import type { ReactElement } from 'react';
import { TextField } from './TextField';

/** Binds the form's `phone` and `email` values. */
export function ContactFields({ nextFieldName }: { nextFieldName?: string }): ReactElement {
  return (
    <>
      <TextField name="phone" label="Phone" inputMode="tel" nextFieldName="email" />
      <TextField
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextFieldName={nextFieldName}
      />
    </>
  );
}
