import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PanelMapTile } from '../../../utils/panelMap/splitIntoTiles';
import { describePanelState } from '../../../utils/panels/describePanel';
import { PAPER_COLORS } from '../../theme/colors';
import { memoizeByValue } from '../../ui/memoizeByValue';
import { FRAME_WIDTH, TileDrawing } from './TileDrawing';

type Props = {
  tile: PanelMapTile;
  selectedIds: string[] | undefined;
  onPanelPress: (panelId: string) => void;
};

export const MapTile = memoizeByValue(function MapTile({
  tile,
  selectedIds,
  onPanelPress,
}: Props): ReactElement {
  return (
    <>
      <TileDrawing tile={tile} selectedIds={selectedIds} />
      {tile.cells.map(({ panel, bounds: { x: left, y: top, width, height } }) => (
        <Pressable
          key={panel.id}
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={selectedIds?.includes(panel.id)}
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
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', margin: FRAME_WIDTH / 2 },
  pressed: { backgroundColor: PAPER_COLORS.paper, opacity: 0.4 },
});
