import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from './DependenciesContext';

/** Sends Android's back button to `listener`, instead of the navigator, while mounted. */
export function useBackButtonPress(listener: () => void, isEnabled = true): void {
  const { backButton } = useDependencies();
  const handlePress = useEffectEvent(listener);
  useEffect(
    () => (isEnabled ? backButton.interceptPresses(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
