import { listDuplicateQuoteNos } from '../../../src/utils/backup/quoteNumbers';
import { buildQuoteVersion } from '../../support/datasetBuilders';

test.each([
  ['two versions of one quote', [{}, { version: 2 }], []],
  ['one number in two projects', [{}, { projectId: 'project-2', version: 2 }], ['Q-0001']],
  ['one version issued twice', [{ version: 2 }, { version: 2 }], ['Q-0001']],
  [
    'two sample projects',
    [{ quoteNo: 'SAMPLE' }, { quoteNo: 'SAMPLE', projectId: 'project-2' }],
    [],
  ],
])('listDuplicateQuoteNos for %s (%j) returns %j', (_input, overridesList, expected) => {
  const quoteVersions = overridesList.map((overrides) => buildQuoteVersion(overrides));

  expect(listDuplicateQuoteNos(quoteVersions)).toEqual(expected);
});
