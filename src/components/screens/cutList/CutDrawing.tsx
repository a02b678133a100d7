import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormattedCut } from '../../../utils/cutPlan/formatCut';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** One strip across the roll, with its pieces side by side and the offcut at the right. */
export function CutDrawing({ cut }: { cut: FormattedCut }): ReactElement {
  const { colors } = useTheme();
  const pieceColors = { borderColor: colors.primary, backgroundColor: colors.primaryContainer };
  return (
    <Card title={cut.title}>
      <View style={[styles.strip, { backgroundColor: colors.track }]}>
        {cut.pieces.map(({ widthPercent, title, sizeText }, index) => (
          <View
            key={index}
            accessible
            style={[styles.piece, pieceColors, { width: `${widthPercent}%` }]}
          >
            <Text variant="captionStrong" color="primary" style={styles.text}>
              {title}
            </Text>
            {sizeText !== '' && (
              <Text variant="caption" color="text" style={styles.text}>
                {sizeText}
              </Text>
            )}
          </View>
        ))}
      </View>
      {cut.key.length > 0 && (
        <Text variant="caption" color="text">
          {cut.key.join('\n')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderRadius: 4 },
  piece: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 4,
  },
  text: { textAlign: 'center' },
});
