import { screen } from '@testing-library/react-native';
import { buildJob, buildPanels } from '../support/builders';
import type { TestDependencies } from '../support/createTestDependencies';
import { renderApp } from '../support/renderApp';
import {
  pressButton,
  pressButtons,
  pressKeys,
  selectChoice,
  setSwitch,
} from '../support/userActions';
import {
  readShownPdf,
  renderPanelEditor,
  setLibraryImages,
  startProject,
} from '../support/userFlows';

const PHOTO_CONTENT = 'torn mesh';
const PHOTO_BASE64 = Buffer.from(PHOTO_CONTENT).toString('base64');

async function setIncludeInQuote(isOn: boolean) {
  await pressButton(/^Photo 1/);
  await setSwitch('Include in quote', isOn);
  await pressButtons('Done', 'Save');
}

describe('check 9: a photo with "Include in quote" off', () => {
  let phone: TestDependencies;

  beforeEach(async () => {
    phone = await renderPanelEditor(
      buildJob({ panels: buildPanels([{}]), estimate: { panelRate: '65' } }),
    );
    setLibraryImages(phone, [PHOTO_CONTENT]);
    await pressButton('Choose photos');
    await setIncludeInQuote(false);
  });

  test('is absent from the PDF', async () => {
    await pressButtons('Estimate', 'Create quote');

    expect(readShownPdf(phone)).not.toContain(PHOTO_BASE64);
  });

  test('is in the PDF after the switch is turned on', async () => {
    await pressButton(/^F1,/);
    await setIncludeInQuote(true);
    await pressButtons('Estimate', 'Create quote');

    expect(readShownPdf(phone)).toContain(PHOTO_BASE64);
  });
});

test('check 10: a fresh install prints a quote with a photo and makes no request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const phone = await renderApp();

  await startProject();
  await pressButton('Add panel');
  await pressKeys('6 Next Next 8');
  await selectChoice('Torn');
  await pressButtons('Take photo', 'Take photo', 'Done', 'Save');
  await pressButtons('Estimate', 'Create quote', 'Create anyway', 'Print');

  const printedHtml = await phone.fileStore.readText(phone.printer.printPdf.mock.calls[0][0]);
  expect(printedHtml).toContain('data:image/jpeg;base64,');
  expect(fetchSpy).not.toHaveBeenCalled();
});

describe('check 11: Take photo with the camera permission denied', () => {
  let phone: TestDependencies;

  beforeEach(async () => {
    phone = await renderPanelEditor();
    phone.cameraPermission.requestAccess.mockResolvedValue(false);
    await pressButton('Take photo');
  });

  test('shows an explanation', () => {
    expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();
  });

  test('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(phone.linkOpener.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('leaves the library working', async () => {
    setLibraryImages(phone, [PHOTO_CONTENT]);

    await pressButton('Choose photos');

    expect(screen.getByRole('button', { name: 'Photo 1 · In quote' })).toBeOnTheScreen();
  });
});
