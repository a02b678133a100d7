import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PanelMapTile } from '../../../utils/panelMap/splitIntoTiles';
import { describePanelState } from '../../../utils/panels/describePanel';
import { PAPER_COLORS } from '../../theme/colors';
import { FRAME_WIDTH, TileDrawing } from './TileDrawing';

type Props = {
  tile: PanelMapTile;
  selectedIds: ReadonlySet<string> | null;
  onPanelPress: (panelId: string) => void;
};

function MapTileContent({ tile, selectedIds, onPanelPress }: Props): ReactElement {
  return (
    <>
      <TileDrawing tile={tile} selectedIds={selectedIds} />
      {tile.cells.map(({ panel, bounds: { x: left, y: top, width, height } }) => (
        <Pressable
          key={panel.id}
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={selectedIds?.has(panel.id)}
          aria-label={`${panel.label}, ${describePanelState(panel)}`}
          onPress={() => onPanelPress(panel.id)}
          style={({ pressed }) => [
            styles.cell,
            { left, top, width, height },
            pressed && styles.pressed,
          ]}
        />
      ))}
    </>
  );
}

function serializeTile({ tile, selectedIds }: Props): string {
  return JSON.stringify(tile.cells.map((cell) => [cell, selectedIds?.has(cell.panel.id)]));
}

/** Every reload creates new panel objects, so tiles are compared by value. */
export const MapTile = memo(
  MapTileContent,
  (previous, next) =>
    previous.onPanelPress === next.onPanelPress && serializeTile(previous) === serializeTile(next),
);

const styles = StyleSheet.create({
  cell: { position: 'absolute', margin: FRAME_WIDTH / 2 },
  pressed: { backgroundColor: PAPER_COLORS.paper, opacity: 0.4 },
});
