import { expect, test } from '@playwright/test';
import { buildJob, buildSection } from '../support/builders';
import { openSeededProject } from './openSeededProject';
import { performTouch } from './touchGestures';

test('dragging a section changes the order of the project', async ({ page }) => {
  const sections = [
    buildSection(),
    buildSection({ id: 'section-2', name: 'Left wall', sortOrder: 1 }),
  ];
  const user = await openSeededProject(page, buildJob({ sections }));
  await user.pressButtons('Project menu', 'Reorder sections');
  const handle = page.getByTestId('drag-handle-0');
  await handle.tap({ trial: true });
  const { x, y } = (await handle.boundingBox())!;

  await performTouch(page, (progress) => [{ x: x + 24, y: y + 24 + 90 * progress }]);
  await user.pressButtons('Done');

  await expect(page.getByRole('heading', { name: /wall/ })).toHaveCount(2);
  const getTop = async (name: string) => (await user.findControl('heading', name).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Front wall')) - (await getTop('Left wall')))
    .toBeGreaterThan(0);
});
