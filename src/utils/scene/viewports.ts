import type { Point } from '../geometry/buildPanelOutline';
import type { Bounds } from '../layout/bounds';
import type { PanelView } from '../panelMap/panelColors';

export type Size = { width: number; height: number };
export type PreviewMode = PanelView | 'split';

export const PREVIEW_MODE_LABELS: Record<PreviewMode, string> = {
  current: 'Current',
  proposed: 'Proposed',
  split: 'Split',
};

/** The part of the canvas that shows `view`, in dp from the top left corner. */
export type Viewport = Bounds & { view: PanelView };

/** Above this aspect ratio, a typical enclosure is larger in two columns than in two rows. */
const MAX_STACKED_ASPECT_RATIO = 1.5;

export function listViewports(mode: PreviewMode, canvasSize: Size, gap: number): Viewport[] {
  const canvas = { x: 0, y: 0, width: canvasSize.width, height: canvasSize.height };
  if (mode !== 'split') return [{ ...canvas, view: mode }];
  if (canvas.width > canvas.height * MAX_STACKED_ASPECT_RATIO) {
    const width = (canvas.width - gap) / 2;
    return [
      { ...canvas, width, view: 'current' },
      { ...canvas, width, x: width + gap, view: 'proposed' },
    ];
  }
  const height = (canvas.height - gap) / 2;
  return [
    { ...canvas, height, view: 'current' },
    { ...canvas, height, y: height + gap, view: 'proposed' },
  ];
}

/** The offset of a canvas `point` from the center of `viewport`, with y down. */
export function getOffsetFromCenter(viewport: Bounds, point: Point): Point {
  return {
    x: point.x - viewport.x - viewport.width / 2,
    y: point.y - viewport.y - viewport.height / 2,
  };
}

/** `viewports` must not be empty. */
export function findNearestViewport(viewports: readonly Viewport[], point: Point): Viewport {
  const measureDistance = (viewport: Viewport): number => {
    const { x, y } = getOffsetFromCenter(viewport, point);
    return Math.hypot(x, y);
  };
  return viewports.reduce((nearest, viewport) =>
    measureDistance(viewport) < measureDistance(nearest) ? viewport : nearest,
  );
}

/** Scene coordinates are in dp from the center of the canvas, with y up. */
export function convertToScenePoint(point: Point, canvasSize: Size): Point {
  return { x: point.x - canvasSize.width / 2, y: canvasSize.height / 2 - point.y };
}
