import type { RootState } from '@react-three/fiber';
import { type ReactElement, Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PanelView } from '../../../utils/panelMap/panelColors';
import type { SceneModel } from '../../../utils/scene/buildSceneModel';
import { findNearestViewport, type Size, type Viewport } from '../../../utils/scene/viewports';
import { useNativeViews } from '../../nativeViews/NativeViewsContext';
import { useTheme } from '../../theme/useTheme';
import { Progress } from '../../ui/Progress';
import type { CameraStore } from './createCameraStore';
import { createSceneGesture } from './createSceneGesture';
import { EnclosureModel } from './EnclosureModel';
import { pickPanelId } from './pickPanelId';

type Props = {
  model: SceneModel;
  cameraStore: CameraStore;
  size: Size;
  viewports: Viewport[];
  onPanelPress: (panelId: string) => void;
};

const VIEWS: PanelView[] = ['current', 'proposed'];
const DECK_COLORS = { light: '#EAE2D3', dark: '#5A5750' };

export function SceneCanvas(props: Props): ReactElement {
  const { model, cameraStore, size, viewports, onPanelPress } = props;
  const { Canvas } = useNativeViews();
  const { colors, isDark } = useTheme();
  const [root, setRoot] = useState<RootState | null>(null);

  const gesture = useMemo(
    () =>
      createSceneGesture(cameraStore, viewports, (point) => {
        const { view } = findNearestViewport(viewports, point);
        const panelId = root && pickPanelId(root.get(), model, view, point);
        if (panelId) onPanelPress(panelId);
      }),
    [cameraStore, viewports, root, model, onPanelPress],
  );

  function handleCreated(state: RootState): void {
    state.gl.localClippingEnabled = true;
    setRoot(state);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Suspense fallback={<Progress />}>
          <Canvas onCreated={handleCreated}>
            <color attach="background" args={[colors.surface]} />
            {VIEWS.map((view) => {
              // A hidden view stays mounted, so that changing the mode compiles no shader.
              const viewport = viewports.find((candidate) => candidate.view === view);
              return (
                <EnclosureModel
                  key={view}
                  model={model}
                  cameraStore={cameraStore}
                  viewport={viewport ?? { x: 0, y: 0, ...size, view }}
                  canvasSize={size}
                  deckColor={isDark ? DECK_COLORS.dark : DECK_COLORS.light}
                  isVisible={viewport !== undefined}
                />
              );
            })}
          </Canvas>
        </Suspense>
      </View>
    </GestureDetector>
  );
}
