import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import type { z } from 'zod';
import { useLocale } from '../../../state/hooks/useServices';
import type { DecimalString } from '../../../utils/decimal/DecimalString';
import { getUserMessage, SAVE_FAILED_MESSAGE } from '../../../utils/errors/UserFacingError';
import { formatDecimalInput } from '../../../utils/format/formatDecimal';
import { FieldFrame } from '../../forms/FieldFrame';
import { InputBox } from '../../ui/InputBox';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export type EstimateInputHandle = {
  focus: () => void;
  /** Resolves after the last edit's write, with whether the typed text is stored. */
  waitUntilSaved: () => Promise<boolean>;
};

type Props<Value> = {
  ref: Ref<EstimateInputHandle>;
  label: string;
  /** What the value comes to, shown below the label. */
  amountText?: string;
  suffix?: string;
  value: Value;
  /** The value of an empty box. */
  emptyValue: Value;
  schema: z.ZodType<Value, string>;
  onSave: (value: Value) => Promise<void>;
  /** Shown after the box. */
  children?: ReactNode;
};

const BOX_WIDTH = 84;
const BOX_WIDTH_WITH_SUFFIX = 132;
const MAX_BOX_SCALE = 1.6;

/** A number that is saved on each valid edit, because a tap on a button does not blur it. */
export function EstimateInput<Value extends DecimalString | null>(
  props: Props<Value>,
): ReactElement {
  const { ref, label, value, schema, onSave } = props;
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const boxWidth =
    Math.min(fontScale, MAX_BOX_SCALE) * (props.suffix ? BOX_WIDTH_WITH_SUFFIX : BOX_WIDTH);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const lastEditRef = useRef<{ text: string; isSaved: Promise<boolean> }>(null);
  const restoreValueRef = useRef<() => Promise<void>>(null);

  const resetInput = useCallback(() => {
    setTypedText(null);
    setErrorMessage(undefined);
    lastEditRef.current = null;
    restoreValueRef.current = null;
  }, []);
  // Another screen can change the stored value.
  useFocusEffect(useCallback(() => resetInput, [resetInput]));
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    // Refused text is tried again, because its limit or the storage may have changed.
    waitUntilSaved: async () => {
      const edit = lastEditRef.current;
      return !edit || (await edit.isSaved) || saveText(edit.text);
    },
  }));

  async function saveText(text: string): Promise<boolean> {
    restoreValueRef.current ??= () => onSave(value);
    // A lone separator is the start of a number such as .5.
    const result = schema.safeParse(/^[.,]$/.test(text) ? '' : text);
    setErrorMessage(result.error?.issues[0]?.message);
    try {
      // Invalid text must not leave its valid prefix stored, such as 100 for a refused 1000.
      await (result.success ? onSave(result.data) : restoreValueRef.current());
      return result.success;
    } catch (error) {
      setErrorMessage(getUserMessage(error, SAVE_FAILED_MESSAGE));
      return false;
    }
  }

  function changeText(text: string): void {
    setTypedText(text);
    lastEditRef.current = { text, isSaved: saveText(text) };
  }

  function finishEditing(): void {
    setIsFocused(false);
    if (errorMessage === undefined) {
      restoreValueRef.current = null;
    } else {
      changeText(typedText ?? '');
    }
  }

  return (
    <FieldFrame errorMessage={errorMessage} isFocused={isFocused}>
      <Row canWrap style={styles.row}>
        <View style={styles.label}>
          <Text>{label}</Text>
          {props.amountText !== undefined && <Text variant="bodyStrong">{props.amountText}</Text>}
        </View>
        <Row>
          <View style={{ width: boxWidth }}>
            <InputBox
              ref={inputRef}
              label={label}
              suffix={props.suffix}
              value={
                typedText ?? (value === props.emptyValue ? '' : formatDecimalInput(value, locale))
              }
              placeholder={props.emptyValue ?? undefined}
              variant="bodyStrong"
              textAlign="right"
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              isActive={isFocused}
              isInvalid={errorMessage !== undefined}
              onChangeText={changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={finishEditing}
            />
          </View>
          {props.children}
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' }, label: { flexGrow: 1 } });
