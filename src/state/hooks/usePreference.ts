import { useEffect, useState } from 'react';
import { useDependencies } from './DependenciesContext';

/**
 * A remembered choice among `allowedValues`, whose first entry is the default. A preference is a
 * convenience, so a storage failure only means that it is not remembered.
 */
export function usePreference<Value extends string>(
  key: string,
  allowedValues: readonly [Value, ...Value[]],
): [Value, (value: Value) => void] {
  const { preferences } = useDependencies();
  const [storedValue, setStoredValue] = useState<string | null>(null);

  useEffect(() => {
    preferences.getItem(key).then(
      (item) => setStoredValue((selectedValue) => selectedValue ?? item),
      () => undefined,
    );
  }, [preferences, key]);

  function saveValue(value: Value): void {
    setStoredValue(value);
    preferences.setItem(key, value).catch(() => undefined);
  }

  return [allowedValues.find((value) => value === storedValue) ?? allowedValues[0], saveValue];
}
