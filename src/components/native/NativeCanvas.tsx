import { Canvas } from '@react-three/fiber/native';
import type { ReactElement } from 'react';
import { CANVAS_SETTINGS } from '../nativeViews/canvasSettings';
import type { CanvasProps } from '../nativeViews/NativeViews';

export function NativeCanvas({ children, onCreated }: CanvasProps): ReactElement {
  return (
    <Canvas {...CANVAS_SETTINGS} pointerEvents="none" onCreated={onCreated}>
      {children}
    </Canvas>
  );
}
