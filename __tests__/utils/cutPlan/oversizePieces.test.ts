import {
  findOversizePiece,
  formatOversizeMessage,
} from '../../../src/utils/cutPlan/oversizePieces';
import type { Panel } from '../../../src/utils/model/panel';
import { buildJob, buildMesh, buildPanel, inchesToUm } from '../../support/builders';
import { buildCustomArea, buildSize } from '../../support/buildSizedPanels';
import { GERMAN_LOCALE, US_LOCALE } from '../../support/locales';

function buildOversizePanel(overrides: Partial<Panel> = {}) {
  return buildPanel({ label: 'F7', ...buildSize(120, 102), ...overrides });
}

function getMessage(panel: Panel, job = buildJob(), locale = US_LOCALE) {
  return formatOversizeMessage(findOversizePiece(panel, job)!, job.project.units, locale);
}

describe('findOversizePiece', () => {
  test.each<[string, Partial<Panel>]>([
    ['an exact fit', buildSize(92, 120)],
    ['a Respline panel', { action: 'respline' }],
    ['a panel with no mesh', { meshMaterialId: null }],
    ['a custom area', buildCustomArea(400)],
  ])('returns null for %s', (_description, overrides) => {
    expect(findOversizePiece(buildOversizePanel(overrides), buildJob())).toBeNull();
  });

  test('returns null for a mesh with no roll size', () => {
    const job = buildJob({ materials: [buildMesh({ rollWidthsUm: [] })] });

    expect(findOversizePiece(buildOversizePanel(), job)).toBeNull();
  });
});

describe('formatOversizeMessage', () => {
  test('compares the short side with the widest roll', () => {
    const job = buildJob({ materials: [buildMesh({ rollWidthsUm: [72, 96].map(inchesToUm) })] });

    expect(getMessage(buildOversizePanel(), job)).toBe(
      'F7 needs 106″ (102″ + 2 × 2″). Your widest roll is 96″.',
    );
  });

  test('compares the long side with a roll that is too short', () => {
    const job = buildJob({ materials: [buildMesh({ rollLengthUm: inchesToUm(84) })] });

    expect(getMessage(buildOversizePanel(buildSize(40, 120)), job)).toBe(
      'F7 needs 124″ (120″ + 2 × 2″). Your rolls are 84″ long.',
    );
  });

  test('uses centimeters in a metric project', () => {
    const job = buildJob({ business: { cutAllowanceUm: 50_000 }, project: { units: 'metric' } });

    expect(getMessage(buildOversizePanel({ heightUm: 2_405_000 }), job, GERMAN_LOCALE)).toBe(
      'F7 needs 250,5 cm (240,5 cm + 2 × 5 cm). Your widest roll is 243,8 cm.',
    );
  });

  test('omits the arithmetic when the cut allowance is 0', () => {
    const job = buildJob({ business: { cutAllowanceUm: 0 } });

    expect(getMessage(buildOversizePanel(), job)).toBe('F7 needs 102″. Your widest roll is 96″.');
  });

  test('rounds up an excess of less than ⅛ in', () => {
    expect(getMessage(buildOversizePanel({ heightUm: 2_337_000 }))).toBe(
      'F7 needs 96⅛″ (92⅛″ + 2 × 2″). Your widest roll is 96″.',
    );
  });

  test('names a draft with no label "This panel"', () => {
    expect(getMessage(buildOversizePanel({ label: '' }))).toMatch(/^This panel needs 106″/);
  });
});
