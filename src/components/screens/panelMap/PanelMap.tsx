import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Panel } from '../../../utils/model/panel';
import { buildPanelMap } from '../../../utils/panelMap/buildPanelMap';
import { splitIntoTiles } from '../../../utils/panelMap/splitIntoTiles';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useCardContentWidth } from '../../ui/useCardContentWidth';
import { MapTile } from './MapTile';
import { FRAME_WIDTH } from './TileDrawing';

const PREFERRED_MAX_HEIGHT = 180;
const SCROLL_STEP = 100;
/** How far beyond the viewport tiles are mounted, once the user has touched the map. */
const OVERSCAN_WIDTH = 300;

type Props = {
  /** The panels of one section. */
  panels: Panel[];
  /** Undefined outside select mode. */
  selectedIds?: string[];
  onPanelPress: (panelId: string) => void;
};

/** One section's map, for use inside a card. A long wall scrolls and mounts only nearby tiles. */
export function PanelMap({ panels, selectedIds, onPanelPress }: Props): ReactElement {
  const { width, onLayout } = useCardContentWidth();
  const [scrollOffset, setScrollOffset] = useState<number | null>(null);
  const map = useMemo(() => {
    const options = {
      availableWidth: width - FRAME_WIDTH,
      minimumCellSize: TOUCH_TARGET_SIZE,
      maxHeight: PREFERRED_MAX_HEIGHT,
    };
    const { cells, ...size } = buildPanelMap(panels, options);
    return { ...size, tiles: splitIntoTiles(cells) };
  }, [panels, width]);

  const startX = scrollOffset === null ? 0 : scrollOffset - OVERSCAN_WIDTH;
  const endX =
    scrollOffset === null ? width + TOUCH_TARGET_SIZE / 2 : scrollOffset + width + OVERSCAN_WIDTH;
  const nearbyTiles = map.tiles.filter(
    ({ bounds }) => bounds.x + bounds.width > startX && bounds.x < endX,
  );

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.content}
      scrollEventThrottle={32}
      onLayout={onLayout}
      onTouchStart={() => setScrollOffset(scrollOffset ?? 0)}
      onScroll={({ nativeEvent }) =>
        setScrollOffset(SCROLL_STEP * Math.round(nativeEvent.contentOffset.x / SCROLL_STEP))
      }
    >
      <View style={{ width: map.width + FRAME_WIDTH, height: map.height + FRAME_WIDTH }}>
        {nearbyTiles.map((tile) => (
          <MapTile
            key={tile.key}
            tile={tile}
            selectedIds={selectedIds?.filter((id) =>
              tile.cells.some(({ panel }) => panel.id === id),
            )}
            onPanelPress={onPanelPress}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
