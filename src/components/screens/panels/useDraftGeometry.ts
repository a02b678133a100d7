import { useWatch } from 'react-hook-form';
import type { PanelGeometry } from '../../../utils/model/panel';
import {
  type GeometryContext,
  type GeometryDraft,
  getDraftGeometry,
} from '../../../utils/panels/geometryDraft';

const FIELD_NAMES = [
  'shape',
  'alignment',
  'isRotated',
  'widthUm',
  'topWidthUm',
  'heightUm',
  'perimeterUm',
  'customAreaUm2',
] as const;

/** The editor's size as typed so far. `geometry` is null while that is incomplete or invalid. */
export function useDraftGeometry(context: GeometryContext): {
  draft: GeometryDraft;
  geometry: PanelGeometry | null;
} {
  const [shape, alignment, isRotated, widthUm, topWidthUm, heightUm, perimeterUm, customAreaUm2] =
    useWatch<GeometryDraft, typeof FIELD_NAMES>({ name: FIELD_NAMES });
  const draft = {
    shape,
    alignment,
    isRotated,
    widthUm,
    topWidthUm,
    heightUm,
    perimeterUm,
    customAreaUm2,
  };
  return { draft, geometry: getDraftGeometry(draft, context) };
}
