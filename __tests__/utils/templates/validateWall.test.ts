import { validateWall } from '../../../src/utils/templates/validateWall';
import { feetToUm } from '../../support/builders';
import { IMPERIAL_CONTEXT } from './templateInputs';

const LIMIT_MESSAGE = 'A project holds up to 2,000 panels. Start another project for the rest.';

/** 14 panels. */
const WALL = {
  bayCount: 6,
  bayWidthUm: feetToUm(6),
  heightUm: feetToUm(9),
  chairRailUm: feetToUm(3),
  hasDoor: true,
};

test.each([
  ['bayCount', 0, 'Enter a whole number of bays, 1 or more.'],
  ['bayCount', 2.5, 'Enter a whole number of bays, 1 or more.'],
  ['bayCount', 1e12, LIMIT_MESSAGE],
  ['bayWidthUm', 0, 'Enter a bay width of at least 0′4″.'],
  ['bayWidthUm', feetToUm(99), 'Enter a bay width up to 98′5″.'],
  ['bayWidthUm', feetToUm(1), 'A door needs a bay at least 2′0″ wide.'],
  ['heightUm', feetToUm(6), 'A door needs a wall at least 6′6″ high.'],
  ['chairRailUm', feetToUm(9), 'The chair rail must be at least 0′4″ below the top of the wall.'],
  ['chairRailUm', 0, 'Enter a chair rail height of at least 0′4″.'],
])('validateWall rejects %s %d with "%s"', (field, value, message) => {
  expect(validateWall({ ...WALL, [field]: value }, IMPERIAL_CONTEXT)).toEqual([{ field, message }]);
});

test('validateWall states limits in meters for a metric project', () => {
  const context = { ...IMPERIAL_CONTEXT, unitSystem: 'metric' } as const;

  expect(validateWall({ ...WALL, heightUm: 1_500_000 }, context)).toEqual([
    { field: 'heightUm', message: 'A door needs a wall at least 2.00 m high.' },
  ]);
});

test.each([
  [1_986, []],
  [1_987, [{ field: 'bayCount', message: LIMIT_MESSAGE }]],
])('validateWall counts %d existing panels toward the limit', (existingPanelCount, expected) => {
  expect(validateWall(WALL, { ...IMPERIAL_CONTEXT, existingPanelCount })).toEqual(expected);
});
