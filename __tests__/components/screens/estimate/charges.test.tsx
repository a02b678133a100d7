import { screen } from '@testing-library/react-native';
import { readPhoneDataset } from '../../../support/backups';
import { buildCharge, buildJob } from '../../../support/builders';
import { extractText } from '../../../support/quotes';
import { enterText, pressButton, pressButtons, setSwitch } from '../../../support/userActions';
import { readShownPdf, renderEstimate } from '../../../support/userFlows';

async function enterCharge(label: string, price: string) {
  await pressButton('Add charge');
  await enterText('What it is for', label);
  await enterText('Price each', price);
}

async function addReusableCharge(price: string) {
  await enterCharge('Door kit', price);
  await setSwitch('Save for other jobs', true);
  await pressButton('Save');
}

test('a quote can consist of a charge with a quantity', async () => {
  const phone = await renderEstimate(buildJob());

  await enterCharge('Roof panel', '110');
  await enterText('Quantity', '2');
  await pressButtons('Save', 'Create quote');

  expect(extractText(readShownPdf(phone))).toContain('Roof panel 2 $110.00 $220.00');
});

test('a saved charge fills the form in one tap', async () => {
  await renderEstimate(buildJob());
  await addReusableCharge('65');

  await pressButtons('Add charge', 'Door kit · $65.00', 'Save');

  expect(screen.getByLabelText('Total $130.00')).toBeOnTheScreen();
});

test('saving a charge under the same label updates its saved price', async () => {
  const phone = await renderEstimate(buildJob());
  await addReusableCharge('65');

  await addReusableCharge('70');

  expect((await readPhoneDataset(phone)).savedCharges).toMatchObject([{ unitPrice: '70' }]);
});

test('deleting a saved charge keeps it on the job', async () => {
  const phone = await renderEstimate(buildJob());
  await addReusableCharge('65');

  await pressButtons('Add charge', 'Delete a saved charge', 'Door kit · $65.00', 'Delete');

  expect(await readPhoneDataset(phone)).toMatchObject({
    savedCharges: [],
    jobCharges: [{ label: 'Door kit' }],
  });
});

test('a removed charge leaves the total', async () => {
  await renderEstimate(buildJob({ charges: [buildCharge()] }));

  await pressButtons(/^Door handle/, 'Remove charge', 'Remove');

  expect(screen.getByLabelText('Total $0.00')).toBeOnTheScreen();
});
