import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { z } from 'zod';
import { useLocale } from '../../../state/hooks/useServices';
import { formatCount } from '../../../utils/format/formatCount';
import { joinDetails } from '../../../utils/format/formatList';
import { formatPoints } from '../../../utils/geometry/formatPoints';
import { sumPanelAreas } from '../../../utils/geometry/panelArea';
import type { Project } from '../../../utils/model/project';
import { buildPlanDrawing, type PlanDrawing } from '../../../utils/templates/buildPlanDrawing';
import type { SectionPlan } from '../../../utils/templates/SectionPlan';
import { formatArea } from '../../../utils/units/formatArea';
import { useKeypad } from '../../forms/KeypadProvider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../../ui/Text';

const DRAWING_WIDTH = 280;
const WINDOW_HEIGHT_RATIO = 0.14;
/** In a shorter window, the drawing and the keypad would cover the focused field. */
const MIN_WINDOW_HEIGHT_WITH_KEYPAD = 660;

function formatPath(polygons: PlanDrawing['polygons']): string {
  return polygons.map(({ points }) => `M${formatPoints(points)}Z`).join('');
}

function Wireframe({ drawing, height }: { drawing: PlanDrawing; height: number }): ReactElement {
  const { colors } = useTheme();
  const { bounds, polygons } = drawing;
  const pixelSize = Math.max(bounds.width / DRAWING_WIDTH, bounds.height / height);
  const viewBox = [
    bounds.x - pixelSize,
    bounds.y - pixelSize,
    bounds.width + 2 * pixelSize,
    bounds.height + 2 * pixelSize,
  ];
  return (
    <Svg aria-hidden width={DRAWING_WIDTH} height={height} viewBox={viewBox.join(' ')}>
      <G stroke={colors.primary} strokeWidth={pixelSize} strokeLinejoin="round">
        <Path d={formatPath(polygons)} fill="none" />
        <Path
          d={formatPath(polygons.filter(({ isDoor }) => isDoor))}
          fill={colors.primary}
          fillOpacity={0.5}
        />
      </G>
    </Svg>
  );
}

type Props = { project: Project; schema: z.ZodType<SectionPlan[]> };

/** Draws what the enclosing form would create. */
export function PlanPreview({ project, schema }: Props): ReactElement | null {
  const locale = useLocale();
  const { colors } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isKeypadOpen = useKeypad().target !== null;
  const height = Math.round(windowHeight * WINDOW_HEIGHT_RATIO);
  const plans = schema.safeParse(useWatch()).data;
  if (isKeypadOpen && windowHeight / fontScale < MIN_WINDOW_HEIGHT_WITH_KEYPAD) return null;

  const panels = plans?.flatMap((plan) => plan.panels) ?? [];
  const frameStyle = {
    minHeight: height + 2 * SPACING.xl,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.frame, frameStyle]}>
      {plans && <Wireframe drawing={buildPlanDrawing(project, plans)} height={height} />}
      <Text variant="caption">
        {plans
          ? joinDetails([
              formatCount(panels.length, 'panel'),
              formatArea(sumPanelAreas(panels), project.units, locale),
            ])
          : 'Enter the sizes to see a drawing.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderBottomWidth: 1,
  },
});
