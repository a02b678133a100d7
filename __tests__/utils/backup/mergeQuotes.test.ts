import { getStatusAfterMerge, mergeQuoteRows } from '../../../src/utils/backup/mergeQuotes';
import type { ProjectStatus } from '../../../src/utils/model/project';
import type { QuoteStatus } from '../../../src/utils/model/quoteVersion';
import { buildAcceptance, buildQuoteVersion } from '../../support/datasetBuilders';

function buildQuoteRows(status: QuoteStatus, acceptanceIds: string[] = []) {
  return {
    quoteVersions: [buildQuoteVersion({ status })],
    acceptances: acceptanceIds.map((id) => buildAcceptance({ id })),
  };
}

function buildVersions(statuses: QuoteStatus[]) {
  return statuses.map((status, index) =>
    buildQuoteVersion({ id: `quote-${index + 1}`, version: index + 1, status }),
  );
}

test.each<[QuoteStatus, QuoteStatus, QuoteStatus]>([
  ['declined', 'sent', 'declined'],
  ['sent', 'declined', 'sent'],
  ['accepted', 'draft', 'accepted'],
  ['draft', 'sent', 'sent'],
])(
  'a version that is %s on the chosen side and %s on the other becomes %s',
  (chosen, other, expected) => {
    const { quoteVersions } = mergeQuoteRows(buildQuoteRows(chosen), buildQuoteRows(other));

    expect(quoteVersions).toMatchObject([{ status: expected }]);
  },
);

test('a version that only the other side signed becomes accepted', () => {
  const merged = mergeQuoteRows(buildQuoteRows('declined'), buildQuoteRows('accepted', ['a']));

  expect(merged).toMatchObject({
    quoteVersions: [{ status: 'accepted' }],
    acceptances: [{ id: 'a' }],
  });
});

test('a version that the chosen side declined after its signature stays declined', () => {
  const merged = mergeQuoteRows(
    buildQuoteRows('declined', ['a']),
    buildQuoteRows('accepted', ['a']),
  );

  expect(merged).toMatchObject({
    quoteVersions: [{ status: 'declined' }],
    acceptances: [{ id: 'a' }],
  });
});

test('a version that each side signed separately keeps both signatures', () => {
  const merged = mergeQuoteRows(
    buildQuoteRows('accepted', ['a']),
    buildQuoteRows('accepted', ['b']),
  );

  expect(merged.acceptances.map(({ id }) => id)).toEqual(['a', 'b']);
});

test.each<[ProjectStatus, QuoteStatus[], QuoteStatus[], ProjectStatus]>([
  ['draft', [], ['draft'], 'quoted'],
  ['quoted', ['sent'], ['accepted'], 'won'],
  ['quoted', ['sent'], ['sent', 'declined'], 'lost'],
  ['lost', ['declined'], ['declined', 'sent'], 'quoted'],
  ['lost', ['accepted'], ['accepted'], 'lost'],
  ['done', ['sent'], ['accepted'], 'done'],
])('a %s project whose versions change from %j to %j is %s', (status, chosen, merged, expected) => {
  expect(getStatusAfterMerge(status, buildVersions(chosen), buildVersions(merged))).toBe(expected);
});
