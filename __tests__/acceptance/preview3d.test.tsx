import { screen } from '@testing-library/react-native';
import { readScene, renderPreview, tapScene } from '../components/screens/preview3d/renderPreview';
import { buildJob, buildPanels } from '../support/builders';
import { selectChoice } from '../support/userActions';

const JOB = buildJob({
  panels: buildPanels([
    { damage: 'none', action: 'keep' },
    { damage: 'torn', action: 'rescreen' },
  ]),
});

describe('check 7: a torn panel to rescreen in the 3D preview', () => {
  test('is red in Current', async () => {
    await renderPreview(JOB);

    expect((await readScene()).current.map((panel) => panel.color)).toEqual(['grey', 'red']);
  });

  test('is green in Proposed', async () => {
    await renderPreview(JOB);

    await selectChoice('Proposed');

    expect((await readScene()).proposed.map((panel) => panel.color)).toEqual(['grey', 'green']);
  });

  test('opens its editor when tapped', async () => {
    await renderPreview(JOB);

    await tapScene((await readScene()).current[1].center);

    expect(screen.getByRole('heading', { name: 'Panel F2' })).toBeOnTheScreen();
  });
});
