import type { ReactElement } from 'react';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { formatPoints } from '../../../utils/geometry/formatPoints';
import type { PanelGeometry } from '../../../utils/model/panel';
import { buildPanelDiagram } from '../../../utils/panels/buildPanelDiagram';
import type { SideName } from '../../../utils/panels/panelSides';
import { useTheme } from '../../theme/useTheme';

const PADDING = 4;
const EXAMPLE_SIZES = {
  widthUm: 10,
  topWidthUm: 5,
  heightUm: 8,
  customAreaUm2: 100,
  perimeterUm: null,
};

type Props = {
  /** Missing sizes are drawn with example proportions. */
  geometry: Pick<PanelGeometry, 'shape' | 'alignment' | 'isRotated'>;
  size: number;
  highlightedSide?: SideName;
};

export function ShapeDiagram({ geometry, size, highlightedSide }: Props): ReactElement {
  const { colors } = useTheme();
  const { points, sides } = buildPanelDiagram(
    { ...EXAMPLE_SIZES, ...geometry },
    size - 2 * PADDING,
  );
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-PADDING} ${-PADDING} ${size} ${size}`}>
      <Polygon
        points={formatPoints(points)}
        fill={colors.primaryContainer}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={geometry.shape === 'custom' ? '5 5' : undefined}
      />
      {highlightedSide && (
        <Polyline
          points={formatPoints(sides[highlightedSide])}
          stroke={colors.primary}
          strokeWidth={7}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
