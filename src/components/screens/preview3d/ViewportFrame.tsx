import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW_MODE_LABELS, type Viewport } from '../../../utils/scene/viewports';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../../ui/Badge';

export const VIEWPORT_GAP = SPACING.md;

/** Makes a part of the canvas look like a card, by masking its corners and the gap beside it. */
export function ViewportFrame({ viewport }: { viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const { x: left, y: top, width, height } = viewport;
  return (
    <View style={[styles.frame, { left, top, width, height }]}>
      <View style={[styles.mask, { borderColor: colors.background }]} />
      <View style={[styles.card, { borderColor: colors.border }]}>
        <Badge label={PREVIEW_MODE_LABELS[viewport.view]} tone="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  mask: {
    position: 'absolute',
    inset: -VIEWPORT_GAP,
    borderWidth: VIEWPORT_GAP,
    borderRadius: RADIUS.card + VIEWPORT_GAP,
  },
  card: {
    flex: 1,
    alignItems: 'flex-start',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
