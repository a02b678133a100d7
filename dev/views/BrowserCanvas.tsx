import { Canvas } from '@react-three/fiber';
import type { ReactElement } from 'react';
import { CANVAS_SETTINGS } from '../../src/components/nativeViews/canvasSettings';
import type { CanvasProps } from '../../src/components/nativeViews/NativeViews';

export function BrowserCanvas(props: CanvasProps): ReactElement {
  return (
    <Canvas
      {...CANVAS_SETTINGS}
      {...props}
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    />
  );
}
