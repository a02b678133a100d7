import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { LIGHT_COLORS } from '../theme/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; hint?: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ label, hint, isOn, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      {/* The label extends the touch target; screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <Text>{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Pressable>
      <Switch
        // Unlike View, Switch does not convert aria-label.
        accessibilityLabel={label}
        ios_backgroundColor={colors.inputBorder}
        style={styles.switch}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        thumbColor={LIGHT_COLORS.surface}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
  label: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', gap: SPACING.xs },
});
