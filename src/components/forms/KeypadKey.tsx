import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../../state/hooks/useServices';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { memoizePressable } from '../ui/memoizePressable';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Shown instead of `label`. */
  icon?: LucideIcon;
  color?: ColorName;
  variant?: TextVariant;
};

// Like the system keyboard, the keypad must leave room for the form at any font size.
const MAX_FONT_SCALE = 1.3;

export const KeypadKey = memoizePressable(function KeypadKey(props: Props): ReactElement {
  const { label, onPress, icon: Icon, color = 'text', variant = 'numeral' } = props;
  const { colors } = useTheme();
  const haptics = useHaptics();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        haptics.playKeyPress();
        onPress();
      }}
      style={[styles.key, { backgroundColor: colors.raised }]}
    >
      {Icon ? (
        <Icon size={22} color={colors[color]} />
      ) : (
        <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', borderRadius: RADIUS.control },
});
