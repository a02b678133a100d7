import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPhone } from '../../../support/backups';
import { buildBusiness } from '../../../support/builders';
import { buildFullDataset } from '../../../support/datasetBuilders';
import { buildThreeOptionJob, extractText } from '../../../support/quotes';
import { renderApp } from '../../../support/renderApp';
import {
  enterText,
  pressButton,
  pressButtons,
  selectChoice,
  settleUpdates,
} from '../../../support/userActions';
import { readShownPdf, renderSavedQuote } from '../../../support/userFlows';

async function renderAcceptance() {
  const phone = await renderSavedQuote({
    ...buildThreeOptionJob(),
    business: buildBusiness({ termsText: 'Due on completion.' }),
  });
  await pressButton('Accept and sign');
  return phone;
}

async function drawStroke(length: number) {
  const touches = [0, 0, length, length].map((x) => ({ x, y: 50 }));
  act(() => fireGestureHandler(getByGestureTestId('signature'), touches));
  await settleUpdates();
}

async function fillNameAndOption() {
  await selectChoice(/Pet mesh/);
  await enterText('Your name', 'Maria Alvarez');
}

test('the customer sees the terms of the version', async () => {
  await renderAcceptance();

  expect(screen.getByText('Due on completion.')).toBeOnTheScreen();
});

test('signing shows the acceptance of the chosen option', async () => {
  const phone = await renderAcceptance();
  await fillNameAndOption();
  await drawStroke(200);

  await pressButton('Accept quote');

  expect(extractText(readShownPdf(phone))).toContain('Accepted total $180.00');
});

test('an acceptance needs an option, a name and a signature', async () => {
  await renderAcceptance();

  await pressButton('Accept quote');

  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Choose an option.',
    'Type your name.',
    'Sign in the box with your finger.',
  ]);
});

test('an accidental touch is not a signature', async () => {
  await renderAcceptance();
  await fillNameAndOption();
  await drawStroke(2);

  await pressButton('Accept quote');

  expect(screen.getByRole('alert')).toHaveTextContent('Sign in the box with your finger.');
});

test('changing the status of a signed version asks first', async () => {
  await renderApp({ services: await createPhone(buildFullDataset()) });

  await pressButtons(/Edited/, 'Quotes', 'Mark v1 as');
  await selectChoice('Sent');

  expect(screen.getByRole('heading', { name: 'Change a signed quote?' })).toBeOnTheScreen();
});
