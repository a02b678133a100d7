import type { Services } from '../../src/state/services/Services';
import { listPaths, readBlob, writeBlob } from './blobStore';
import { createObjectUrl, downloadFile, pickFiles } from './browserFileDialogs';
import { createFflateArchiver } from './createFflateArchiver';
import { throwIfSwitchOn } from './previewSwitches';

export const browserDocumentServices = {
  pdfRenderer: {
    renderPdf: async ({ html, pageSetup, outputPath }) => {
      const body = JSON.stringify({ html, pageSetup });
      const response = await fetch('/render-pdf', { method: 'POST', body });
      if (!response.ok) throw new Error(await response.text());
      await writeBlob(outputPath, await response.blob());
    },
  },
  printer: {
    printPdf: async (path) => {
      throwIfSwitchOn('no-share-target');
      window.open(await createObjectUrl(path, 'application/pdf'));
      return 'completed';
    },
  },
  fileSharer: {
    shareFile: async (file) => {
      throwIfSwitchOn('no-share-target');
      return downloadFile(file);
    },
  },
  documentPicker: {
    importZipFile: async (outputPath) => {
      const [file] = await pickFiles('.zip', false);
      if (!file) return 'cancelled';
      await writeBlob(outputPath, file);
      return 'completed';
    },
    exportFile: downloadFile,
  },
  zipArchiver: createFflateArchiver({
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    listPaths,
  }),
} satisfies Partial<Services>;
