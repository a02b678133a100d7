import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../../ui/Text';

export function IllustrativeBanner(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Text variant="captionStrong" color="warning" style={styles.text}>
        Illustrative only – not to scale for construction
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
});
