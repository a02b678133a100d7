import { countWallPanels } from './buildWallPanels';
import { listTemplateWalls } from './listTemplateWalls';
import type { TemplateInput } from './TemplateInput';

function countRoofPanels({ kind, lengthBayCount, depthBayCount }: TemplateInput): number {
  switch (kind) {
    case 'lanai':
      return 0;
    case 'flat':
      return lengthBayCount * depthBayCount;
    case 'shed':
      return (lengthBayCount + 2) * depthBayCount;
    case 'gable':
      return 2 * Math.ceil(lengthBayCount / 2) * (depthBayCount + 1);
    case 'mansard':
      // Each of the two hips divides one grid cell.
      return lengthBayCount * depthBayCount + 2;
  }
}

/** The number of panels in `buildTemplate(input)`, in constant time. */
export function countTemplatePanels(input: TemplateInput): number {
  return listTemplateWalls(input).reduce(
    (panelCount, wall) => panelCount + countWallPanels(wall),
    countRoofPanels(input),
  );
}
