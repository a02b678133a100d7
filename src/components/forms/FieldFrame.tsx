import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useRevealView } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

type Props = {
  label?: string;
  hint?: string;
  errorMessage?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** A field's label, hint and error. It stays above the keyboard while the field is focused. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  isFocused,
  children,
}: Props): ReactElement {
  const frameRef = useRef<View>(null);
  const revealView = useRevealView();
  useAnnouncement(errorMessage);
  useEffect(() => {
    if (!isFocused) return undefined;
    revealView(frameRef.current);
    return () => revealView(null);
  }, [isFocused, errorMessage, revealView]);

  return (
    <View
      ref={frameRef}
      collapsable={false}
      onLayout={() => isFocused && revealView(frameRef.current)}
      style={{ gap: SPACING.xs }}
    >
      {label !== undefined && <Text variant="caption">{label}</Text>}
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
      {hint !== undefined && errorMessage === undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
