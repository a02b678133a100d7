import { createPdfFileName } from '../../../utils/documents/createPdfFileName';
import { renderCrewSheetHtml } from '../../../utils/documents/renderCrewSheetHtml';
import type { Job } from '../../../utils/model/job';
import { deleteTemporaryPath } from '../../files/temporaryFiles';
import type { Dependencies } from '../../services/Dependencies';
import { deliverPdf, type DeliveryMethod } from './deliverPdf';
import { renderTemporaryPdf } from './renderTemporaryPdf';

export async function deliverCrewSheet(
  dependencies: Dependencies,
  method: DeliveryMethod,
  job: Job,
): Promise<void> {
  const html = renderCrewSheetHtml(job, dependencies.clock.getCurrentTime(), dependencies.locale);
  const pdfPath = await renderTemporaryPdf(dependencies, html);
  try {
    await deliverPdf(
      dependencies,
      method,
      pdfPath,
      createPdfFileName(['Crew sheet', job.project.customerName]),
    );
  } finally {
    await deleteTemporaryPath(dependencies, pdfPath);
  }
}
