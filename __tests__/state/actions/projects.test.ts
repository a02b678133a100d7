import { updateBusiness } from '../../../src/state/actions/business/updateBusiness';
import { updateEstimate } from '../../../src/state/actions/estimates/updateEstimate';
import { createProject } from '../../../src/state/actions/projects/createProject';
import { deleteProject } from '../../../src/state/actions/projects/deleteProject';
import { duplicateProject } from '../../../src/state/actions/projects/duplicateProject';
import { loadSampleProject } from '../../../src/state/actions/projects/loadSampleProject';
import { createBlankEntry } from '../../../src/utils/panels/panelEntries';
import { createPhone, readPhoneDataset } from '../../support/backups';
import { buildJob, buildPanels, buildProject, feetToUm } from '../../support/builders';
import { createTestDependencies, readJob } from '../../support/createTestDependencies';
import { buildFullDataset } from '../../support/datasetBuilders';
import { readStoredState } from '../../support/readStoredState';

test('a new project copies the default pricing', async () => {
  const phone = await createTestDependencies();
  const pricing = {
    panelRate: '75',
    panelTypeRates: { roof: '110' },
    jobMinimum: '150',
    depositPercent: '30',
  };
  await updateBusiness(phone, pricing);

  const projectId = await createProject(phone, buildProject());

  expect((await readJob(phone, projectId)).estimate).toMatchObject(pricing);
});

test('an edit inside a project sets its updatedAt', async () => {
  const phone = await createTestDependencies(buildJob());
  phone.clock.setCurrentTime(new Date('2027-02-01T09:59:59Z'));

  await updateEstimate(phone, 'project-1', { taxPercent: '7' });

  expect((await readJob(phone)).project.updatedAt).toBe('2027-02-01T10:00:00.000Z');
});

test('deleteProject leaves only the shared rows', async () => {
  const phone = await createPhone(buildFullDataset());

  await deleteProject(phone, 'project-1');

  const { rows } = await readStoredState(phone);
  expect(Object.keys(rows).filter((tableName) => rows[tableName].length > 0)).toEqual([
    'business',
    'materials',
    'savedCharges',
  ]);
});

test('deleteProject deletes its photos and PDFs', async () => {
  const phone = await createPhone(buildFullDataset());

  await deleteProject(phone, 'project-1');

  expect(phone.fileStore.listPaths('/private')).toEqual(['/private/logo/logo-1.png']);
});

test('duplicateProject keeps the measurements without the damage', async () => {
  const phone = await createTestDependencies(buildJob({ panels: buildPanels([{}]) }));

  const { panels } = await readJob(phone, await duplicateProject(phone, 'project-1'));

  expect(panels).toMatchObject([
    { label: 'F1', widthUm: feetToUm(8), damage: 'none', action: 'keep' },
  ]);
});

test('duplicateProject copies no photo and no quote', async () => {
  const dataset = buildFullDataset();
  const phone = await createPhone(dataset);

  await duplicateProject(phone, 'project-1');

  expect(await readPhoneDataset(phone)).toMatchObject({
    photos: dataset.photos,
    quoteVersions: dataset.quoteVersions,
  });
});

test('loading the sample after deleting it duplicates no material', async () => {
  const phone = await createTestDependencies();
  await deleteProject(phone, await loadSampleProject(phone));
  const expectedMaterials = (await readPhoneDataset(phone)).materials;

  await loadSampleProject(phone);

  expect((await readPhoneDataset(phone)).materials).toEqual(expectedMaterials);
});

test('sample materials are not the defaults of a real project', async () => {
  const phone = await createTestDependencies(buildJob({ materials: [] }));

  await loadSampleProject(phone);

  expect(createBlankEntry(await readJob(phone), undefined).attributes).toMatchObject({
    meshMaterialId: null,
    splineMaterialId: null,
  });
});
