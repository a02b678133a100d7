import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Text as SvgText } from 'react-native-svg';
import { groupBy } from '../../../utils/collections/groupBy';
import { formatPoints } from '../../../utils/geometry/formatPoints';
import type { PanelMapCell } from '../../../utils/panelMap/buildPanelMap';
import { HATCH_PATTERN } from '../../../utils/panelMap/hatchPattern';
import { FRAME_COLOR, PANEL_COLORS, type PanelState } from '../../../utils/panelMap/panelColors';
import type { PanelMapTile } from '../../../utils/panelMap/splitIntoTiles';
import { SELECTED_PANEL_COLORS } from '../../theme/colors';
import { EXPLICIT_FONT_WEIGHTS, FONTS } from '../../theme/typography';

export const FRAME_WIDTH = 2;

type Props = { tile: PanelMapTile; selectedIds: string[] | undefined };

type Appearance = PanelState | 'selected';

function formatOutlines(cells: PanelMapCell[]): string {
  return cells.map(({ points }) => `M${formatPoints(points)}Z`).join('');
}

function renderLabel({ panel, label }: PanelMapCell): ReactElement {
  return (
    <SvgText
      key={panel.id}
      x={label.x}
      y={label.y}
      fontSize={label.fontSize}
      fontFamily={FONTS.bold}
      fontWeight={EXPLICIT_FONT_WEIGHTS?.bold}
      textAnchor="middle"
    >
      {label.text}
    </SvgText>
  );
}

function Hatching({ cells }: { cells: PanelMapCell[] }): ReactElement {
  const patternId = useId();
  const { size, path, color, strokeWidth } = HATCH_PATTERN;
  return (
    <>
      <Defs>
        <Pattern id={patternId} width={size} height={size} patternUnits="userSpaceOnUse">
          <Path d={path} stroke={color} strokeWidth={strokeWidth} />
        </Pattern>
      </Defs>
      <Path
        d={formatOutlines(cells)}
        fill={`url(#${patternId})`}
        stroke={FRAME_COLOR}
        strokeWidth={FRAME_WIDTH}
        strokeLinejoin="round"
      />
      <G stroke={PANEL_COLORS.damaged.fill} strokeWidth={6} strokeLinejoin="round">
        {cells.map(renderLabel)}
      </G>
    </>
  );
}

function CellGroup({
  appearance,
  cells,
}: {
  appearance: Appearance;
  cells: PanelMapCell[];
}): ReactElement {
  const colors = appearance === 'selected' ? SELECTED_PANEL_COLORS : PANEL_COLORS[appearance];
  const checkMarks = cells
    .map(({ checkMarkPoints }) => (checkMarkPoints ? `M${formatPoints(checkMarkPoints)}` : ''))
    .join('');
  return (
    <G fill={colors.label}>
      <Path
        d={formatOutlines(cells)}
        fill={colors.fill}
        stroke={FRAME_COLOR}
        strokeWidth={FRAME_WIDTH}
        strokeLinejoin="round"
      />
      {appearance === 'damaged' && <Hatching cells={cells} />}
      {checkMarks !== '' && (
        <Path d={checkMarks} fill="none" stroke={colors.label} strokeWidth={2} />
      )}
      {cells.map(renderLabel)}
    </G>
  );
}

/** Each tile is its own SVG, because Android draws an SVG into one bitmap of its full size. */
export function TileDrawing({ tile, selectedIds }: Props): ReactElement {
  const { x: left, y: top } = tile.bounds;
  const width = tile.bounds.width + FRAME_WIDTH;
  const height = tile.bounds.height + FRAME_WIDTH;
  const cellsByAppearance = groupBy(tile.cells, ({ panel, state }): Appearance =>
    selectedIds?.includes(panel.id) ? 'selected' : state,
  );

  return (
    <View aria-hidden style={[styles.drawing, { left, top }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${left - FRAME_WIDTH / 2} ${top - FRAME_WIDTH / 2} ${width} ${height}`}
      >
        {[...cellsByAppearance].map(([appearance, cells]) => (
          <CellGroup key={appearance} appearance={appearance} cells={cells} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
