export type Choice<Value> = { value: Value; label: string };

export type ChoiceControlProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function listRowChoices(rows: readonly { id: string; name: string }[]): Choice<string>[] {
  return rows.map(({ id, name }) => ({ value: id, label: name }));
}
