import { useState } from 'react';
import { type RefCallBack, useController, useFormContext } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../utils/model/limits';
import { useKeypad } from './KeypadProvider';

export type TextInputOptions = {
  name: string;
  onChangeText?: (text: string) => void;
  onFocus?: () => void;
};

type TextInputBinding = {
  frameProps: { errorMessage: string | undefined; isFocused: boolean };
  inputProps: {
    ref: RefCallBack;
    value: string;
    isActive: boolean;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
};

/** Binds a form value to a `FieldFrame` and an `InputBox` that uses the system keyboard. */
export function useTextInput({ name, onChangeText, onFocus }: TextInputOptions): TextInputBinding {
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { setTarget } = useKeypad();
  const [isFocused, setIsFocused] = useState(false);
  return {
    frameProps: { errorMessage: fieldState.error?.message, isFocused },
    inputProps: {
      ref: field.ref,
      value: field.value,
      isActive: isFocused,
      isInvalid: fieldState.invalid,
      onChangeText: (text) => {
        field.onChange(text);
        // A length limit is reported while typing, without waiting for the first blur.
        if (text.length > MAX_NAME_LENGTH) void trigger(name);
        onChangeText?.(text);
      },
      onFocus: () => {
        setTarget(null);
        setIsFocused(true);
        onFocus?.();
      },
      onBlur: () => {
        setIsFocused(false);
        field.onBlur();
      },
    },
  };
}
