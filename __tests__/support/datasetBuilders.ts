import type { Dataset } from '../../src/utils/backup/Dataset';
import { createDefaultEstimate } from '../../src/utils/defaults/createDefaultEstimate';
import type { Acceptance } from '../../src/utils/model/acceptance';
import type { Photo } from '../../src/utils/model/photo';
import type { QuoteOption } from '../../src/utils/model/quoteOption';
import { quoteSnapshotSchema } from '../../src/utils/model/quoteSnapshot';
import type { QuoteVersion } from '../../src/utils/model/quoteVersion';
import {
  buildBusiness,
  buildCharge,
  buildJob,
  buildMesh,
  buildPanels,
  buildProject,
  buildSection,
  buildSpline,
} from './builders';

export function buildPhoto({ id = 'photo-1', ...overrides }: Partial<Photo> = {}): Photo {
  return {
    id,
    panelId: 'panel-1',
    sortOrder: 0,
    filePath: `photos/${id}.jpg`,
    thumbnailPath: `photos/${id}-thumbnail.jpg`,
    takenAt: '2027-01-04T15:00:00.000Z',
    isIncludedInQuote: true,
    caption: '',
    ...overrides,
  };
}

export function buildQuoteOption(overrides: Partial<QuoteOption> = {}): QuoteOption {
  return {
    id: 'option-1',
    projectId: 'project-1',
    sortOrder: 0,
    name: '',
    meshMaterialId: null,
    scope: 'markedPanels',
    ...overrides,
  };
}

/** Version 1 of Q-0001, a $500 draft with one option. */
export function buildQuoteVersion({
  id = 'quote-1',
  ...overrides
}: Partial<QuoteVersion> = {}): QuoteVersion {
  const { business, project, estimate } = buildJob();
  const totals = {
    subtotal: '500',
    discountAmount: '0',
    taxableAmount: '500',
    taxAmount: '0',
    total: '500',
  };
  return {
    id,
    projectId: 'project-1',
    quoteNo: 'Q-0001',
    version: 1,
    createdAt: '2027-01-04T15:00:00.000Z',
    validUntil: '2027-02-03',
    status: 'draft',
    acceptedOptionIndex: null,
    currency: 'USD',
    total: '500',
    pdfPath: `quotes/${id}.pdf`,
    snapshot: quoteSnapshotSchema.parse({
      business,
      project,
      pricing: estimate,
      currency: 'USD',
      issuedOn: '2027-01-04',
      validUntil: '2027-02-03',
      termsText: '',
      options: [{ name: 'Standard mesh', lines: [], totals }],
    }),
    ...overrides,
  };
}

export function buildAcceptance({
  id = 'acceptance-1',
  ...overrides
}: Partial<Acceptance> = {}): Acceptance {
  return {
    id,
    quoteVersionId: 'quote-1',
    optionIndex: 0,
    signerName: 'Maria Alvarez',
    signedAt: '2027-01-04T15:00:00.000Z',
    pdfPath: `quotes/${id}.pdf`,
    signatureStrokes: [
      [
        [0.5, 10],
        [42, 7.25],
      ],
    ],
    ...overrides,
  };
}

/** An edited business and empty tables. Each project in `overrides` gets a default estimate. */
export function buildDataset(overrides: Partial<Dataset> = {}): Dataset {
  const business = buildBusiness({ editedAt: '2027-01-02T15:00:00.000Z' });
  return {
    business: [business],
    materials: [],
    savedCharges: [],
    projects: [],
    estimates: (overrides.projects ?? []).map(({ id }) => createDefaultEstimate(id, business)),
    sections: [],
    panels: [],
    photos: [],
    jobCharges: [],
    quoteOptions: [],
    quoteVersions: [],
    acceptances: [],
    ...overrides,
  };
}

/** The Alvarez project, with a row in every table: 2 panels, 3 photos, 2 PDFs and a logo. */
export function buildFullDataset(overrides: Partial<Dataset> = {}): Dataset {
  const [business] = buildDataset().business;
  return buildDataset({
    business: [{ ...business, logoPath: 'logo/logo-1.png', nextQuoteNo: 2 }],
    materials: [buildMesh(), buildSpline()],
    savedCharges: [{ id: 'saved-charge-1', label: 'Door kit', unitPrice: '65', isTaxable: true }],
    projects: [buildProject({ status: 'won' })],
    sections: [
      buildSection({
        id: 'roof-1',
        name: 'Roof',
        sortOrder: 1,
        kind: 'roof',
        parentSectionId: 'section-1',
      }),
      buildSection(),
    ],
    panels: buildPanels([{}, {}]),
    photos: [0, 1, 2].map((sortOrder) => buildPhoto({ id: `photo-${sortOrder + 1}`, sortOrder })),
    jobCharges: [buildCharge()],
    quoteOptions: [buildQuoteOption({ meshMaterialId: 'mesh-1' })],
    quoteVersions: [buildQuoteVersion({ status: 'accepted', acceptedOptionIndex: 0 })],
    acceptances: [buildAcceptance()],
    ...overrides,
  });
}
