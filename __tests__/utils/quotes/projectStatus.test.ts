import {
  getStatusAfterQuoteMarked,
  getStatusAfterQuoteSaved,
} from '../../../src/utils/quotes/projectStatus';

test.each([
  ['draft', 'quoted'],
  ['lost', 'quoted'],
  ['won', 'won'],
  ['done', 'done'],
] as const)('saving a version takes a %s project to %s', (status, expectedStatus) => {
  expect(getStatusAfterQuoteSaved(status)).toBe(expectedStatus);
});

test.each([
  ['accepting a version', 'quoted', ['sent', 'accepted'], 1, 'won'],
  ['declining the latest version', 'quoted', ['declined', 'sent'], 0, 'lost'],
  ['declining an older version', 'quoted', ['sent', 'declined'], 1, 'quoted'],
  [
    'declining the latest version after accepting another',
    'won',
    ['declined', 'accepted'],
    0,
    'won',
  ],
  ['accepting a version', 'done', ['accepted'], 0, 'done'],
] as const)(
  '%s of a %s project sets the expected status',
  (_description, status, versionStatuses, changedIndex, expectedStatus) => {
    const versions = versionStatuses.map((versionStatus, index) => ({
      id: String(index),
      status: versionStatus,
    }));

    expect(getStatusAfterQuoteMarked(status, versions[changedIndex], versions)).toBe(
      expectedStatus,
    );
  },
);
