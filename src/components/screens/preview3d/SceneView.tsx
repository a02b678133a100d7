import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../utils/format/formatCount';
import type { Job } from '../../../utils/model/job';
import { isDamaged, isMarkedForWork } from '../../../utils/panels/panelState';
import { buildSceneModel } from '../../../utils/scene/buildSceneModel';
import { listViewports, type PreviewMode, type Size } from '../../../utils/scene/viewports';
import { useTheme } from '../../theme/useTheme';
import type { CameraStore } from './createCameraStore';
import { SceneCanvas } from './SceneCanvas';
import { VIEWPORT_GAP, ViewportFrame } from './ViewportFrame';

type Props = {
  job: Job;
  mode: PreviewMode;
  cameraStore: CameraStore;
  onPanelPress: (panelId: string) => void;
};

function describeScene({ panels }: Job): string {
  const damagedCount = panels.filter(isDamaged).length;
  const markedCount = panels.filter(isMarkedForWork).length;
  return `3D view of ${formatCount(panels.length, 'panel')}: ${damagedCount} damaged, ${markedCount} to replace`;
}

export function SceneView({ job, mode, cameraStore, onPanelPress }: Props): ReactElement {
  const { colors } = useTheme();
  // Android destroys the GL context when another screen covers this one.
  const isFocused = useIsFocused();
  const [size, setSize] = useState<Size | null>(null);
  const model = useMemo(() => buildSceneModel(job), [job]);
  const viewports = useMemo(
    () => (size ? listViewports(mode, size, VIEWPORT_GAP) : []),
    [mode, size],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeScene(job)}
      onLayout={handleLayout}
      style={[styles.scene, { backgroundColor: colors.surface }]}
    >
      {isFocused && size && (
        <SceneCanvas
          model={model}
          cameraStore={cameraStore}
          size={size}
          viewports={viewports}
          onPanelPress={onPanelPress}
        />
      )}
      {viewports.map((viewport) => (
        <ViewportFrame key={viewport.view} viewport={viewport} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, overflow: 'hidden' } });
