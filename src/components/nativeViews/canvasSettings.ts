import type { CanvasProps } from '@react-three/fiber';

/** The fiber `Canvas` props of every implementation. At zoom 1, one scene unit is one dp. */
export const CANVAS_SETTINGS = {
  flat: true,
  orthographic: true,
  frameloop: 'demand',
  camera: { position: [0, 0, 2000], zoom: 1, near: 1, far: 4000 },
} satisfies Pick<CanvasProps, 'flat' | 'orthographic' | 'frameloop' | 'camera'>;
