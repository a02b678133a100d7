import { screen } from '@testing-library/react-native';
import type { Job } from '../../src/utils/model/job';
import { buildJob, buildPanels } from './builders';
import type { FakeServices } from './createFakeServices';
import { renderProject } from './renderApp';
import { enterText, pressButton, pressButtons } from './userActions';

/** From the Projects tab to the new project's detail screen. */
export async function startProject(customerName = 'Alvarez') {
  await pressButton('New project');
  await enterText('Customer name', customerName);
  await pressButton('Save');
}

export async function renderEstimate(job: Job) {
  const phone = await renderProject(job);
  await pressButton('Estimate');
  return phone;
}

export async function renderSavedQuote(job: Job) {
  const phone = await renderEstimate(job);
  await pressButtons('Create quote', 'Save quote');
  return phone;
}

/** Opens the editor of panel F1. */
export async function renderPanelEditor(job = buildJob({ panels: buildPanels([{}]) })) {
  const phone = await renderProject(job);
  await pressButton(/^F1,/);
  return phone;
}

/** Makes the library return one image per entry of `contents`. A null entry has no file. */
export function setLibraryImages(
  { fileStore, photoLibrary }: FakeServices,
  contents: (string | null)[],
) {
  const paths = contents.map((content, index) => {
    const path = `/cache/picked-${index}.jpg`;
    if (content !== null) fileStore.files.set(path, Buffer.from(content));
    return path;
  });
  photoLibrary.pickImages.mockResolvedValueOnce(paths);
}

/** The HTML of the PDF on screen, which the fake renderer stores in place of PDF bytes. */
export function readShownPdf({ fileStore }: FakeServices) {
  const uri = screen.getByTestId('pdf-viewer').props['aria-label'];
  return fileStore.readBytes(uri.replace('file://', '')).toString();
}

/** Makes every commit fail until the returned spy is restored. */
export function failCommits({ sqlDriver }: FakeServices) {
  const { executeStatement } = sqlDriver;
  return jest
    .spyOn(sqlDriver, 'executeStatement')
    .mockImplementation((sql, parameters) =>
      sql === 'COMMIT'
        ? Promise.reject(new Error('SQLITE_FULL'))
        : executeStatement(sql, parameters),
    );
}
