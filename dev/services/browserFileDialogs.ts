import type { DialogOutcome } from '../../src/state/services/documentServices';
import { readBlob } from './blobStore';

/** Resolves with no files when the user cancels. */
export function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function createObjectUrl(path: string, mimeType: string): Promise<string> {
  return URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
}

export async function downloadFile(file: {
  path: string;
  mimeType: string;
}): Promise<DialogOutcome> {
  const href = await createObjectUrl(file.path, file.mimeType);
  Object.assign(document.createElement('a'), {
    href,
    download: file.path.split('/').at(-1),
  }).click();
  return 'completed';
}
