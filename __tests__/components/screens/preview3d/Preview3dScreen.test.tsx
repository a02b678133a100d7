import { screen } from '@testing-library/react-native';
import { buildJob, buildPanels } from '../../../support/builders';
import { goBack, pressButton, selectChoice } from '../../../support/userActions';
import { dragScene, pinchScene, readScene, renderPreview, tapScene } from './renderPreview';

const JOB = buildJob({
  panels: buildPanels([
    { damage: 'torn', action: 'keep' },
    { damage: 'none', action: 'rescreen' },
  ]),
});

afterEach(() => jest.restoreAllMocks());

test('the preview shows the fixed banner', async () => {
  await renderPreview(JOB);

  expect(screen.getByText('Illustrative only – not to scale for construction')).toBeOnTheScreen();
});

test('the preview describes the scene to a screen reader', async () => {
  await renderPreview(JOB);

  expect(screen.getByLabelText('3D view of 2 panels: 1 damaged, 1 to replace')).toBeOnTheScreen();
});

test('Current hides the proposed model', async () => {
  await renderPreview(JOB);

  expect((await readScene()).proposed).toEqual([]);
});

test('Split shows both models, with a kept damaged panel red in each', async () => {
  await renderPreview(JOB);

  await selectChoice('Split');

  expect(await readScene()).toMatchObject({
    current: [{ color: 'red' }, { color: 'grey' }],
    proposed: [{ color: 'red' }, { color: 'green' }],
  });
});

test('a tap on the proposed half of Split opens that panel', async () => {
  await renderPreview(JOB);
  await selectChoice('Split');

  await tapScene((await readScene()).proposed[0].center);

  expect(screen.getByRole('heading', { name: 'Panel F1' })).toBeOnTheScreen();
});

test('a tap beside the model stays on the preview', async () => {
  await renderPreview(JOB);
  await readScene();

  await tapScene({ x: 5, y: 5 });

  expect(screen.getByTestId('canvas')).toBeOnTheScreen();
});

test('the canvas is unmounted while the editor is open', async () => {
  await renderPreview(JOB);

  await tapScene((await readScene()).current[0].center);

  expect(screen.queryByTestId('canvas', { includeHiddenElements: true })).toBeNull();
});

test('an orbit of half a turn reverses the order of the panels', async () => {
  await renderPreview(JOB);

  dragScene(360);

  const [first, second] = (await readScene()).current;
  expect(first.center.x).toBeGreaterThan(second.center.x);
});

test('a pinch scales the model around the point between the fingers', async () => {
  await renderPreview(JOB);
  const [first, second] = (await readScene()).current.map(({ center }) => center);

  pinchScene(first, 2);

  expect((await readScene()).current.map(({ center }) => center.x)).toEqual([
    expect.closeTo(first.x),
    expect.closeTo(first.x + 2 * (second.x - first.x)),
  ]);
});

test('the camera is where it was after the editor closes', async () => {
  await renderPreview(JOB);
  dragScene(100);
  const expectedScene = await readScene();

  await tapScene(expectedScene.current[0].center);
  await goBack();

  expect(await readScene()).toEqual(expectedScene);
});

test('Reset view restores the initial camera', async () => {
  await renderPreview(JOB);
  const expectedScene = await readScene();
  dragScene(100);

  await pressButton('Reset view');

  expect(await readScene()).toEqual(expectedScene);
});

test('a project without panels gets an empty state', async () => {
  await renderPreview(buildJob());

  expect(await screen.findByRole('heading', { name: 'Nothing to show yet' })).toBeOnTheScreen();
});

test('the panel map opens panels when GL fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderPreview(JOB, () => {
    throw new Error('WebGL 2 is unavailable');
  });

  await pressButton(/^(Panel )?F2/);

  expect(screen.getByRole('heading', { name: 'Panel F2' })).toBeOnTheScreen();
});
