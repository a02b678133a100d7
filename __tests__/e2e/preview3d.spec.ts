import { expect, test, type Page } from '@playwright/test';
import type { Point } from '../../src/utils/geometry/buildPanelOutline';
import type { Job } from '../../src/utils/model/job';
import { buildJob, buildPanels } from '../support/builders';
import { buildEnclosure } from '../utils/templates/templateInputs';
import { openSeededProject } from './openSeededProject';
import { findPixels, installCounters, readCounters } from './sceneProbes';
import { performTouch } from './touchGestures';

const { sections, panels } = buildEnclosure();

/** A mansard cage whose only damaged panel is F6. */
const JOB = buildJob({
  sections,
  panels: panels.map((panel) =>
    panel.label === 'F6' ? { ...panel, damage: 'torn', action: 'rescreen' } : panel,
  ),
});

async function openPreview(page: Page, job: Job = JOB) {
  await installCounters(page);
  await openSeededProject(page, job);
  await page.getByRole('button', { name: '3D preview' }).click();
  await expect.poll(async () => (await readCounters(page)).lastFrameDrawCount).toBeGreaterThan(0);
}

async function selectMode(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await readCounters(page);
}

function dragFrom(page: Page, { x, y }: Point) {
  return performTouch(page, (progress) => [{ x: x + 60 * progress, y }]);
}

/** Spreads two fingers from 40 dp apart to `endDistance`. */
function pinchAt(page: Page, { x, y }: Point, endDistance = 200) {
  return performTouch(page, (progress) => {
    const radius = (40 + (endDistance - 40) * progress) / 2;
    return [
      { x, y: y - radius },
      { x, y: y + radius },
    ];
  });
}

test('a torn panel is red in Current and green at the same position in Proposed', async ({
  page,
}) => {
  await openPreview(page);
  const redPixels = await findPixels(page, 'red');

  await selectMode(page, 'Proposed');

  const { center } = await findPixels(page, 'green');
  expect(redPixels.count).toBeGreaterThan(500);
  expect(Math.hypot(center.x - redPixels.center.x, center.y - redPixels.center.y)).toBeLessThan(2);
  expect((await findPixels(page, 'red')).count).toBe(0);
});

test('a tap on the red pixels opens the editor of the torn panel', async ({ page }) => {
  await openPreview(page);
  const { center } = await findPixels(page, 'red');

  await page.touchscreen.tap(center.x, center.y);

  await expect(page.getByRole('heading', { name: 'Panel F6' })).toBeVisible();
});

test('an orbit that ends where it started is not a tap', async ({ page }) => {
  await openPreview(page);
  const { x, y } = (await findPixels(page, 'red')).center;

  await performTouch(page, (progress) => [{ x: x + 18 * Math.sin(progress * Math.PI), y }]);

  await readCounters(page);
  await expect(page.locator('canvas')).toBeVisible();
});

test('a pinch enlarges the model', async ({ page }) => {
  await openPreview(page);
  const { count, center } = await findPixels(page, 'red');

  await pinchAt(page, center);

  expect((await findPixels(page, 'red')).count).toBeGreaterThan(2 * count);
});

test('a zoomed model stays inside its half of Split', async ({ page }) => {
  await openPreview(page, buildJob({ panels: buildPanels([{}]) }));
  await selectMode(page, 'Split');
  const { width, height } = (await page.locator('canvas').boundingBox())!;

  await pinchAt(page, (await findPixels(page, 'red')).center, 400);

  const redShare = (await findPixels(page, 'red')).count / (width * height);
  const greenShare = (await findPixels(page, 'green')).count / (width * height);
  expect(redShare).toBeGreaterThan(0.2);
  expect(greenShare).toBeCloseTo(redShare, 2);
});

test('the camera is where it was after the editor closes', async ({ page }) => {
  await openPreview(page);
  await dragFrom(page, (await findPixels(page, 'red')).center);
  const expectedPixels = await findPixels(page, 'red');
  await page.touchscreen.tap(expectedPixels.center.x, expectedPixels.center.y);
  await page.getByRole('heading', { name: 'Panel F6' }).waitFor();

  await page.getByLabel(/back$/i).filter({ visible: true }).click();

  await expect.poll(() => findPixels(page, 'red')).toEqual(expectedPixels);
});

for (const panelCount of [90, 2_000]) {
  test(`Split takes 8 draw calls for ${panelCount} panels`, async ({ page }) => {
    const overridesList = Array.from({ length: panelCount }, (_, index) => ({
      isStacked: index % 10 > 0,
    }));
    await openPreview(page, buildJob({ panels: buildPanels(overridesList) }));

    await selectMode(page, 'Split');

    expect((await readCounters(page)).lastFrameDrawCount).toBe(8);
  });
}

test('an idle view draws no frames', async ({ page }) => {
  await openPreview(page);
  await dragFrom(page, (await findPixels(page, 'red')).center);

  const { frameCount } = await readCounters(page);

  expect((await readCounters(page)).frameCount).toBe(frameCount);
});

for (const [gestureName, performGesture] of Object.entries({ drag: dragFrom, pinch: pinchAt })) {
  test(`a ${gestureName} draws frames without a React render`, async ({ page }) => {
    await openPreview(page);
    const initialCounters = await readCounters(page);

    await performGesture(page, (await findPixels(page, 'red')).center);

    const counters = await readCounters(page);
    expect(initialCounters.reactCommitCount).toBeGreaterThan(0);
    expect(counters.frameCount).toBeGreaterThan(initialCounters.frameCount);
    expect(counters.reactCommitCount).toBe(initialCounters.reactCommitCount);
  });
}

test('three is evaluated only when the 3D preview opens', async ({ page }) => {
  const isThreeEvaluated = () => page.evaluate(() => '__THREE__' in window);
  await openSeededProject(page, JOB);
  await page.getByRole('button', { name: '3D preview' }).waitFor();
  expect(await isThreeEvaluated()).toBe(false);

  await page.getByRole('button', { name: '3D preview' }).click();

  await expect.poll(isThreeEvaluated).toBe(true);
});

test('the panel map replaces the scene when WebGL is unavailable', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await openSeededProject(page, JOB);

  await page.getByRole('button', { name: '3D preview' }).click();

  await expect(page.getByText('3D could not start on this phone')).toBeVisible();
});
