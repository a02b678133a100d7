import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChoiceControlProps } from './choices';

type Props<Value> = ChoiceControlProps<Value> & { isScrollable?: boolean };

export function ChoiceChips<Value>(props: Props<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" label={props.label} isScrollable={props.isScrollable}>
      {props.choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          isSelected={choice.value === props.value}
          onPress={() => props.onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}
