import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Panel } from '../../../utils/model/panel';
import { buildPanelMap } from '../../../utils/panelMap/buildPanelMap';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useCardContentWidth } from '../../ui/useCardContentWidth';
import { FRAME_WIDTH, PanelMapCell } from './PanelMapCell';

const PREFERRED_MAX_HEIGHT = 180;

type Props = {
  /** The panels of one section. */
  panels: Panel[];
  /** Defined in select mode. */
  selectedIds?: ReadonlySet<string> | null;
  onPressPanel: (panel: Panel) => void;
};

/** One section's map, for use inside a card. A long wall scrolls and mounts only nearby cells. */
export function PanelMap({ panels, selectedIds, onPressPanel }: Props): ReactElement {
  const { width, onLayout } = useCardContentWidth();
  const [pageIndex, setPageIndex] = useState(0);
  const map = useMemo(
    () =>
      buildPanelMap(panels, {
        availableWidth: width - FRAME_WIDTH,
        minimumCellSize: TOUCH_TARGET_SIZE,
        maxHeight: PREFERRED_MAX_HEIGHT,
      }),
    [panels, width],
  );
  const nearbyCells = map.cells.filter(
    ({ bounds }) =>
      bounds.x + bounds.width > (pageIndex - 1) * width && bounds.x < (pageIndex + 2) * width,
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.content}
      scrollEventThrottle={32}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
    >
      <View style={{ width: map.width + FRAME_WIDTH, height: map.height + FRAME_WIDTH }}>
        {nearbyCells.map((cell) => (
          <PanelMapCell
            key={cell.panel.id}
            cell={cell}
            isSelected={selectedIds?.has(cell.panel.id)}
            onPress={() => onPressPanel(cell.panel)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
