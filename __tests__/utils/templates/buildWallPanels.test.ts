import { formatPanelSize } from '../../../src/utils/panels/formatPanelSize';
import { buildWallPanels } from '../../../src/utils/templates/buildWallPanels';
import type { WallInput } from '../../../src/utils/templates/TemplateInput';
import { feetToUm } from '../../support/builders';
import { US_LOCALE } from '../../support/locales';

const WALL: WallInput = {
  bayCount: 1,
  bayWidthUm: feetToUm(7),
  heightUm: feetToUm(9),
  chairRailUm: null,
  hasDoor: false,
};

function describePanels(overrides: Partial<WallInput>) {
  return buildWallPanels({ ...WALL, ...overrides }).map((panel) => {
    const size = formatPanelSize(panel, 'imperial', US_LOCALE);
    return `${panel.isStacked ? 'stacked ' : ''}${panel.panelType} ${size}`;
  });
}

test('buildWallPanels makes one panel per bay without a chair rail', () => {
  expect(describePanels({ bayCount: 2 })).toEqual(['wall 7′0″ × 9′0″', 'wall 7′0″ × 9′0″']);
});

test('buildWallPanels splits a bay at the chair rail', () => {
  expect(describePanels({ chairRailUm: feetToUm(2, 6) })).toEqual([
    'bottom 7′0″ × 2′6″',
    'stacked wall 7′0″ × 6′6″',
  ]);
});

test('buildWallPanels fills the bay above and beside a standard door', () => {
  expect(describePanels({ hasDoor: true })).toEqual([
    'door 3′0″ × 6′8″',
    'stacked wall 3′0″ × 2′4″',
    'wall 4′0″ × 9′0″',
  ]);
});

test('buildWallPanels gives the door the whole of a bay that is near its size', () => {
  const overrides = { hasDoor: true, bayWidthUm: feetToUm(3, 2), heightUm: feetToUm(7) };

  expect(describePanels(overrides)).toEqual(['door 3′2″ × 7′0″']);
});

test('buildWallPanels marks only the panels of the door bay as estimated', () => {
  const panels = buildWallPanels({ ...WALL, bayCount: 3, hasDoor: true });

  expect(panels.map((panel) => panel.dimensionSource)).toEqual([
    'measured',
    'estimated',
    'estimated',
    'estimated',
    'measured',
  ]);
});
