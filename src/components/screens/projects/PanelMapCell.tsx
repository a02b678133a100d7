import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { formatPoints } from '../../../utils/geometry/formatPoints';
import type { PanelMapCell as Cell } from '../../../utils/panelMap/buildPanelMap';
import { HATCH_PATTERN } from '../../../utils/panelMap/hatchPattern';
import { FRAME_COLOR, PANEL_COLORS } from '../../../utils/panelMap/panelColors';
import { describePanelState } from '../../../utils/panels/describePanel';
import { SELECTED_PANEL_COLORS } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { Touchable } from '../../ui/Touchable';

export const FRAME_WIDTH = 2;

type Props = {
  cell: Cell;
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
};

/** Each cell is its own SVG, because Android draws an SVG into one bitmap of its full size. */
export function PanelMapCell({ cell, isSelected, onPress }: Props): ReactElement {
  const { panel, state, bounds, label, checkMarkPoints } = cell;
  const hatchId = useId();
  const points = formatPoints(cell.points);
  const colors = isSelected ? SELECTED_PANEL_COLORS : PANEL_COLORS[state];
  const width = bounds.width + FRAME_WIDTH;
  const height = bounds.height + FRAME_WIDTH;
  const textProps = {
    x: label.x,
    y: label.y,
    fontSize: label.fontSize,
    fontFamily: FONTS.bold,
    textAnchor: 'middle',
  } as const;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${panel.label}, ${describePanelState(panel)}`}
      onPress={onPress}
      style={[styles.cell, { left: bounds.x, top: bounds.y, width, height }]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${bounds.x - FRAME_WIDTH / 2} ${bounds.y - FRAME_WIDTH / 2} ${width} ${height}`}
      >
        <Polygon
          points={points}
          fill={colors.fill}
          stroke={FRAME_COLOR}
          strokeWidth={FRAME_WIDTH}
          strokeLinejoin="round"
        />
        {state === 'damaged' && (
          <>
            <Defs>
              <Pattern
                id={hatchId}
                width={HATCH_PATTERN.size}
                height={HATCH_PATTERN.size}
                patternUnits="userSpaceOnUse"
              >
                <Path
                  d={HATCH_PATTERN.path}
                  stroke={HATCH_PATTERN.color}
                  strokeWidth={HATCH_PATTERN.strokeWidth}
                />
              </Pattern>
            </Defs>
            <Polygon
              points={points}
              fill={`url(#${hatchId})`}
              stroke={FRAME_COLOR}
              strokeWidth={FRAME_WIDTH}
              strokeLinejoin="round"
            />
            <SvgText {...textProps} stroke={colors.fill} strokeWidth={6} strokeLinejoin="round">
              {label.text}
            </SvgText>
          </>
        )}
        <SvgText {...textProps} fill={colors.label}>
          {label.text}
        </SvgText>
        {checkMarkPoints && (
          <Polyline
            points={formatPoints(checkMarkPoints)}
            fill="none"
            stroke={colors.label}
            strokeWidth={2}
          />
        )}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
