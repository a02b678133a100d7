import { fireEvent, screen } from '@testing-library/react-native';
import type { Estimate } from '../../../../src/utils/model/estimate';
import type { Project } from '../../../../src/utils/model/project';
import { buildJob, buildPanels } from '../../../support/builders';
import { readJob } from '../../../support/createTestDependencies';
import { extractText } from '../../../support/quotes';
import {
  enterText,
  pressButton,
  selectChoice,
  setSwitch,
  settleUpdates,
} from '../../../support/userActions';
import { failCommits, readShownPdf, renderEstimate } from '../../../support/userFlows';

function renderTwoPanels(estimate: Partial<Estimate> = {}, project: Partial<Project> = {}) {
  return renderEstimate(
    buildJob({
      project,
      panels: buildPanels([{}, {}]),
      estimate: { panelRate: '75', areMaterialsIncluded: true, ...estimate },
    }),
  );
}

test('a rate typed as 123,00 is saved as 123 without a blur', async () => {
  const phone = await renderTwoPanels();

  await enterText('Rate per panel', '123,00');

  expect((await readJob(phone)).estimate.panelRate).toBe('123');
});

test('each labor mode shows its own rate', async () => {
  await renderTwoPanels();

  await selectChoice('By area');

  expect(screen.getByLabelText('Rate per sq ft')).toHaveDisplayValue('');
});

test('a new area rate is in the unit of the project', async () => {
  const phone = await renderTwoPanels({ laborMode: 'perArea' }, { units: 'metric' });

  await enterText('Rate per m²', '16');

  expect((await readJob(phone)).estimate).toMatchObject({ areaRate: '16', areaRateUnit: 'm2' });
});

test('hourly labor multiplies the hours and the rate', async () => {
  await renderTwoPanels({ laborMode: 'hourly' });

  await enterText('Rate per hour', '64.22');
  await enterText('Hours', '2.25');

  expect(screen.getByLabelText('Total $144.50')).toBeOnTheScreen();
});

test('turning off Tax labor removes the tax on labor', async () => {
  await renderTwoPanels({ taxPercent: '10' });

  await setSwitch('Tax labor', false);

  expect(screen.getByLabelText('Total $150.00')).toBeOnTheScreen();
});

test('changing the discount type clears its value', async () => {
  const phone = await renderTwoPanels({ discountValue: '10' });

  await selectChoice('USD');

  expect((await readJob(phone)).estimate).toMatchObject({
    discountType: 'fixed',
    discountValue: '0',
  });
});

test('a stored discount above the subtotal is explained', async () => {
  await renderTwoPanels({ discountType: 'fixed', discountValue: '200' });

  expect(screen.getByText(/only \$150\.00 is taken off/)).toBeOnTheScreen();
});

describe('a discount that is typed past the subtotal', () => {
  beforeEach(async () => {
    await renderTwoPanels({ discountType: 'fixed' });
    await enterText('Discount', '100');
    await enterText('Discount', '1000');
  });

  test('is refused at the field', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a discount up to the subtotal, $150.00.',
    );
  });

  test('does not leave its valid prefix applied', () => {
    expect(screen.getByLabelText('Total $150.00')).toBeOnTheScreen();
  });

  test('stops Create quote', async () => {
    await pressButton('Create quote');

    expect(screen.queryByTestId('pdf-viewer')).toBeNull();
  });
});

test('Create quote includes an edit whose write is pending', async () => {
  const phone = await renderTwoPanels({ panelRate: null });

  fireEvent.changeText(screen.getByLabelText('Rate per panel'), '80');
  fireEvent.press(screen.getByRole('button', { name: 'Create quote' }));
  await settleUpdates();

  expect(extractText(readShownPdf(phone))).toContain('Total $160.00');
});

test('a failed write keeps the typed text beside its error', async () => {
  failCommits(await renderTwoPanels());

  await enterText('Rate per panel', '80');

  expect(screen.getByLabelText('Rate per panel')).toHaveDisplayValue('80');
  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was saved/);
});

test('retyping an area rate keeps its unit', async () => {
  const phone = await renderTwoPanels(
    { laborMode: 'perArea', areaRate: '1.5' },
    { units: 'metric' },
  );

  await enterText('Rate per sq ft', '');
  await enterText('Rate per sq ft', '1.75');

  expect((await readJob(phone)).estimate).toMatchObject({ areaRate: '1.75', areaRateUnit: 'sqft' });
});

test('a refused discount is quoted once the subtotal covers it', async () => {
  const phone = await renderTwoPanels({ discountType: 'fixed' });
  await enterText('Discount', '200');

  await enterText('Rate per panel', '300');
  await pressButton('Create quote');

  expect(extractText(readShownPdf(phone))).toContain('Total $400.00');
});
