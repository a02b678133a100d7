import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips } from '../ui/ChoiceChips';
import type { Choice } from '../ui/choices';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FieldFrame } from './FieldFrame';

type Props<Value> = {
  name: string;
  label: string;
  choices: readonly Choice<Value>[];
  appearance?: 'segments' | 'chips' | 'scrollingChips';
  hint?: string;
  isLabelHidden?: boolean;
  /** Called after the user selects a different value. */
  onChange?: (value: Value) => void;
};

export function ChoiceField<Value>(props: Props<Value>): ReactElement {
  const { name, label, choices, appearance = 'segments', hint, isLabelHidden } = props;
  const { field, fieldState } = useController({ name });

  function selectValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    props.onChange?.(value);
  }

  const controlProps = { label, choices, value: field.value, onChange: selectValue };
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      {appearance === 'segments' ? (
        <SegmentedControl {...controlProps} />
      ) : (
        <ChoiceChips {...controlProps} isScrollable={appearance === 'scrollingChips'} />
      )}
    </FieldFrame>
  );
}
