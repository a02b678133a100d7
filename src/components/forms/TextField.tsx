import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '../ui/InputBox';
import { FieldFrame } from './FieldFrame';
import { type TextInputOptions, useTextInput } from './useTextInput';

export type TextFieldProps = Omit<InputBoxProps, 'value' | 'ref' | 'onFocus'> &
  TextInputOptions & {
    hint?: string;
    /** The field that the return key moves to. */
    nextFieldName?: string;
  };

export function TextField(props: TextFieldProps): ReactElement {
  const { name, hint, nextFieldName, onChangeText, onFocus, ...boxProps } = props;
  const { inputProps, frameProps } = useTextInput({ name, onChangeText, onFocus });
  const { setFocus } = useFormContext();
  const singleLineReturnKey = nextFieldName ? 'next' : 'done';
  return (
    <FieldFrame {...frameProps} label={props.label} hint={hint}>
      <InputBox
        {...inputProps}
        returnKeyType={props.multiline ? undefined : singleLineReturnKey}
        submitBehavior={nextFieldName ? 'submit' : undefined}
        onSubmitEditing={nextFieldName ? () => setFocus(nextFieldName) : undefined}
        {...boxProps}
      />
    </FieldFrame>
  );
}
