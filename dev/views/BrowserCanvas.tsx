import { Canvas, type RootState } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { CANVAS_SETTINGS } from '../../src/components/nativeViews/canvasSettings';
import type { CanvasProps } from '../../src/components/nativeViews/NativeViews';

export function BrowserCanvas({ children, onCreated }: CanvasProps): ReactElement {
  function handleCreated(state: RootState): void {
    // A browser follows a tap with a click, which would land on the screen that the tap opened.
    state.gl.domElement
      .closest('[role="img"]')
      ?.addEventListener('touchstart', (event) => event.preventDefault());
    onCreated(state);
  }

  return (
    <Canvas
      {...CANVAS_SETTINGS}
      onCreated={handleCreated}
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    >
      {children}
    </Canvas>
  );
}
