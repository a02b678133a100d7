import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButtonPress } from '../../state/hooks/useBackButtonPress';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { title: string; onDone: () => void; footer: ReactNode; children: ReactNode };

export function FullScreenDialog({ title, onDone, footer, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackButtonPress(onDone);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={() => onDone()}
      aria-label={title}
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.surface }}
    >
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Button label="Done" variant="text" onPress={onDone} />
      </Row>
      <Screen isScrollable={false} footer={footer}>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
