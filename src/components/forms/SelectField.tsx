import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { MenuItem } from '../dialogs/MenuDialog';
import { useDialogs } from '../dialogs/useDialogs';
import type { Choice } from '../ui/choices';
import { SelectBox } from '../ui/SelectBox';
import { FieldFrame } from './FieldFrame';

type Props = {
  name: string;
  label: string;
  choices: Choice<string | null>[];
  /** Shown when the value is not among `choices`. */
  fallbackText?: string;
  lastItem?: MenuItem;
};

/** A choice among the user's own rows, which opens as a menu. */
export function SelectField({
  name,
  label,
  choices,
  fallbackText = '',
  lastItem,
}: Props): ReactElement {
  const { field } = useController({ name });
  const { showMenu } = useDialogs();
  const items = choices.map((choice) => ({
    label: choice.label,
    isSelected: choice.value === field.value,
    onSelect: () => field.onChange(choice.value),
  }));
  return (
    <FieldFrame label={label}>
      <SelectBox
        label={label}
        valueText={items.find((item) => item.isSelected)?.label ?? fallbackText}
        onPress={() => showMenu(label, [...items, lastItem ?? false])}
      />
    </FieldFrame>
  );
}
