import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function DecimalField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}
