import type { ReactElement } from 'react';
import type { Bounds } from '../../../utils/layout/bounds';
import { convertToScenePoint, type Size } from '../../../utils/scene/viewports';

type Props = { viewport: Bounds; canvasSize: Size };

/** Confines the parent material to `viewport`. The renderer needs `localClippingEnabled`. */
export function ClippingPlanes({ viewport, canvasSize }: Props): ReactElement {
  const { x: left, y: top } = convertToScenePoint(viewport, canvasSize);
  return (
    <>
      <plane attach="clippingPlanes-0" normal={[1, 0, 0]} constant={-left} />
      <plane attach="clippingPlanes-1" normal={[-1, 0, 0]} constant={left + viewport.width} />
      <plane attach="clippingPlanes-2" normal={[0, -1, 0]} constant={top} />
      <plane attach="clippingPlanes-3" normal={[0, 1, 0]} constant={viewport.height - top} />
    </>
  );
}
