import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButtonPress } from '../../state/hooks/useBackButtonPress';
import { CENTERED_COLUMN, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Footer } from '../ui/Footer';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

type Props = {
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
  keypad?: ReactNode;
  footer?: ReactNode;
};

/** A bottom sheet. Open it with `showDialog`. */
export function Dialog({ title, onDismiss, children, keypad, footer }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackButtonPress(onDismiss);
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + SPACING.lg, backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={() => onDismiss()}
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <ScrollArea>{children}</ScrollArea>
        {keypad}
        <Footer>{footer}</Footer>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  title: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
