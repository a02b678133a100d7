import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { memoizePressable } from './memoizePressable';
import { Touchable } from './Touchable';

type Props = { icon: LucideIcon; label: string; onPress: () => void; isDisabled?: boolean };

export const IconButton = memoizePressable(function IconButton({
  icon: Icon,
  label,
  onPress,
  isDisabled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon size={22} color={colors.primary} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: { width: TOUCH_TARGET_SIZE, alignItems: 'center' } });
