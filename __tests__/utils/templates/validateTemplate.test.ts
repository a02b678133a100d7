import type { TemplateInput } from '../../../src/utils/templates/TemplateInput';
import { validateTemplate } from '../../../src/utils/templates/validateTemplate';
import { feetToUm } from '../../support/builders';
import { buildTemplateInput, IMPERIAL_CONTEXT } from './templateInputs';

function listErrors(overrides: Partial<TemplateInput>) {
  return validateTemplate(buildTemplateInput(overrides), IMPERIAL_CONTEXT);
}

test('validateTemplate accepts a typical mansard', () => {
  expect(listErrors({})).toEqual([]);
});

test.each([
  ['lengthUm', 0, 'Enter a length of at least 0′4″.'],
  ['lengthBayCount', NaN, 'Enter a whole number of bays, 1 or more.'],
  ['lengthBayCount', 2, 'A mansard needs at least 3 bays along its length.'],
  [
    'lengthBayCount',
    1e12,
    'A project holds up to 2,000 panels. Start another project for the rest.',
  ],
  ['depthBayCount', 1, 'A mansard needs at least 2 bays along its depth.'],
  ['depthBayCount', 100, 'Each bay must be at least 0′4″ wide. Use fewer bays.'],
  ['wallHeightUm', feetToUm(6), 'A door needs a wall at least 6′6″ high.'],
  ['wallHeightUm', feetToUm(108), 'Enter a wall height up to 98′5″.'],
  ['riseUm', 0, 'Enter a rise of at least 0′4″.'],
  ['riseUm', feetToUm(36), 'That roof is too steep. Enter a rise up to 11′5″.'],
  ['chairRailUm', feetToUm(30), 'The chair rail must be at least 0′4″ below the top of the wall.'],
  ['doorCount', 4, 'Choose 0 to 3 doors.'],
])('validateTemplate rejects %s %d with "%s"', (field, value, message) => {
  expect(listErrors({ [field]: value })).toEqual([{ field, message }]);
});

test('validateTemplate accepts the rise that its message gives as the maximum', () => {
  expect(listErrors({ riseUm: feetToUm(11, 5) })).toEqual([]);
});

test('validateTemplate rejects a bay that is wider than the panel side limit', () => {
  expect(listErrors({ kind: 'flat', lengthUm: feetToUm(100), lengthBayCount: 1 })).toEqual([
    { field: 'lengthBayCount', message: 'Each bay can be up to 98′5″ wide. Use more bays.' },
  ]);
});

test('validateTemplate rejects a slope that is longer than the panel side limit', () => {
  const sizes = { depthUm: feetToUm(98), depthBayCount: 1, riseUm: feetToUm(20) };

  expect(listErrors({ kind: 'shed', ...sizes })).toEqual([
    {
      field: 'riseUm',
      message: 'A roof panel can be up to 98′5″ long. Use more bays or a lower rise.',
    },
  ]);
});

test('validateTemplate rejects more doors than bays', () => {
  expect(listErrors({ kind: 'lanai', wallCount: 1, lengthBayCount: 1 })).toEqual([
    { field: 'doorCount', message: 'Each door needs its own bay. Use more bays or fewer doors.' },
  ]);
});

test('validateTemplate ignores the depth and rise of a one-wall porch', () => {
  const unusedSizes = { depthUm: 0, depthBayCount: 0, riseUm: 0 };

  expect(listErrors({ kind: 'lanai', wallCount: 1, ...unusedSizes })).toEqual([]);
});
