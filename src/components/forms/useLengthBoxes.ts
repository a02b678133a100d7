import { type RefObject, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { UnitSystem } from '../../utils/model/fields';
import { applyLengthKey } from '../../utils/units/applyLengthKey';
import type { LengthInput } from '../../utils/units/parseLength';
import { type KeypadHandlers, useKeypad } from './KeypadProvider';

export type LengthBox = keyof LengthInput;

export type LengthBoxOptions = {
  name: string;
  unitSystem: UnitSystem;
  /** The field that Next moves to. Without one, Next hides the keypad. */
  nextFieldName?: string;
  /** The initial value is a suggestion, so typing new feet or meters clears the other box. */
  isPrefilled?: boolean;
  autoFocus?: boolean;
  onChange?: () => void;
};

type LengthBoxes = {
  value: LengthInput;
  errorMessage: string | undefined;
  activeBox: LengthBox | null;
  inputRefs: Record<LengthBox, RefObject<TextInput | null>>;
  handleFocus: (box: LengthBox) => void;
  handleBlur: (box: LengthBox) => void;
  focusNext: (box: LengthBox) => void;
  setBoxText: (box: LengthBox, text: string) => void;
};

/** Binds a `LengthInput` form value to two text inputs and to the keypad. */
export function useLengthBoxes(options: LengthBoxOptions): LengthBoxes {
  const { name, unitSystem, nextFieldName, isPrefilled = false, autoFocus, onChange } = options;
  const { getValues, setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { target, setTarget } = useKeypad();
  const handlersRef = useRef<KeypadHandlers>(null);
  const majorInputRef = useRef<TextInput>(null);
  const minorInputRef = useRef<TextInput>(null);
  const isNewlyFocusedRef = useRef(false);
  const hasBlurredRef = useRef(false);
  const isMinorPrefilledRef = useRef(isPrefilled);
  const activeBox = target?.fieldName === name ? target.box : null;

  function setBoxText(box: LengthBox, text: string): void {
    const value: LengthInput = { ...getValues(name), [box]: text };
    if (box === 'majorUnitText' && isMinorPrefilledRef.current) value.minorUnitText = '';
    isMinorPrefilledRef.current = false;
    isNewlyFocusedRef.current = false;
    field.onChange(value);
    onChange?.();
  }

  function typeKey(box: LengthBox, key: string): void {
    const text = isNewlyFocusedRef.current ? '' : getValues(name)[box];
    setBoxText(box, applyLengthKey(text, key));
  }

  function focusNext(box: LengthBox): void {
    const { majorUnitText, minorUnitText }: LengthInput = getValues(name);
    // 1.45 m or 8½ ft is a complete length, so the empty second box is skipped.
    const isComplete = /\D/.test(majorUnitText) && minorUnitText === '';
    if (box === 'majorUnitText' && !isComplete) {
      focusBox('minorUnitText');
    } else if (nextFieldName) {
      setFocus(nextFieldName);
    } else {
      Keyboard.dismiss();
      setTarget(null);
    }
  }

  function activateBox(box: LengthBox): void {
    // Android leaves the system keyboard of the previous field open.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    isNewlyFocusedRef.current = true;
    hasBlurredRef.current = false;
    setTarget({ fieldName: name, box, unitSystem, handlersRef });
  }

  const inputRefs = { majorUnitText: majorInputRef, minorUnitText: minorInputRef };

  // The native focus event is asynchronous, and a key may be pressed before it arrives.
  function focusBox(box: LengthBox): void {
    activateBox(box);
    inputRefs[box].current?.focus();
  }

  useImperativeHandle(handlersRef, () => ({ typeKey, focusNext }));
  useImperativeHandle(field.ref, () => ({
    focus: () => focusBox(majorInputRef.current ? 'majorUnitText' : 'minorUnitText'),
  }));

  useEffect(() => {
    if (autoFocus) setFocus(name);
  }, [autoFocus, name, setFocus]);

  // Moving between the two boxes is not a blur, so the half-typed length is not validated.
  const isActive = activeBox !== null;
  const reportBlur = useEffectEvent(() => {
    if (fieldState.isDirty) field.onBlur();
  });
  useEffect(() => (isActive ? () => reportBlur() : undefined), [isActive]);

  useEffect(
    () => () => setTarget((current) => (current?.fieldName === name ? null : current)),
    [name, setTarget],
  );

  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    activeBox,
    inputRefs,
    // A box stays active while a dialog or a key has the focus.
    handleFocus: (box) => {
      if (box !== activeBox || hasBlurredRef.current) activateBox(box);
    },
    handleBlur: (box) => {
      if (box === activeBox) hasBlurredRef.current = true;
    },
    focusNext,
    setBoxText,
  };
}
