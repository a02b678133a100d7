import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';

export function SwitchField(props: { name: string; label: string; hint?: string }): ReactElement {
  const { field } = useController({ name: props.name });
  return (
    <SwitchRow label={props.label} hint={props.hint} isOn={field.value} onChange={field.onChange} />
  );
}
