import { expect, test, type Page } from '@playwright/test';
import { buildJob, buildPanels, buildSection } from '../support/builders';
import { openSeededProject } from './openSeededProject';
import { performTouch } from './touchGestures';

const JOB = buildJob({
  sections: [buildSection(), buildSection({ id: 'section-2', name: 'Left wall', sortOrder: 1 })],
});

async function openReorderScreen(page: Page) {
  const user = await openSeededProject(page, JOB);
  await user.pressButtons('Project menu', 'Reorder sections');
  return user;
}

async function openSecondPage(page: Page) {
  const user = await openSeededProject(page, buildJob({ panels: buildPanels(Array(42).fill({})) }));
  await user.pressButtons('Front wall menu', 'Reorder panels');
  await user.selectChoice('41–42');
  return user;
}

/** The finger moves `initialOffset` dp in the first frame, and accelerates from there. */
async function dragFirstRowDown(page: Page, initialOffset = 0) {
  // Sortable.Grid ignores touches until it has measured its rows and positioned them absolutely.
  const handle = page
    .getByTestId('reorder-list')
    .locator('[style*="position: absolute"]')
    .getByTestId('drag-handle')
    .first();
  await handle.tap({ trial: true });
  const { x, y, width, height } = (await handle.boundingBox())!;
  await performTouch(page, (progress) => {
    const offset = progress === 0 ? 0 : initialOffset + 90 * progress ** 2;
    return [{ x: x + width / 2, y: y + height / 2 + offset }];
  });
}

test('dragging a section changes the order of the project', async ({ page }) => {
  const user = await openReorderScreen(page);

  await dragFirstRowDown(page);
  await user.pressButtons('Done');

  await expect(page.getByRole('heading', { name: /wall/ })).toHaveCount(2);
  const getTop = async (name: string) => (await user.findControl('heading', name).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Front wall')) - (await getTop('Left wall')))
    .toBeGreaterThan(0);
});

test('a drag that starts with a fast movement moves the row', async ({ page }) => {
  const user = await openReorderScreen(page);

  await dragFirstRowDown(page, 6);

  await expect(user.findControl('button', 'Move Left wall up')).toBeDisabled();
});

test('a drag on the second page is saved at that position', async ({ page }) => {
  const user = await openSecondPage(page);

  await dragFirstRowDown(page);
  await user.pressButtons('Done', 'Front wall menu', 'Reorder panels');
  await user.selectChoice('41–42');

  await expect(page.getByTestId('reorder-list').getByText(/^F\d+$/)).toHaveText(['F42', 'F41']);
});

test('a row that moves to the previous page stays in the viewport', async ({ page }) => {
  const user = await openSecondPage(page);

  await user.pressButtons('Move F41 up');

  await expect(user.findControl('radio', '1–40')).toBeChecked();
  await expect(user.findControl('button', 'Move F41 up')).toBeInViewport();
});
