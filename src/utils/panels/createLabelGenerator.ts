import type { Panel } from '../model/panel';
import type { Section } from '../model/section';

type LabeledPanel = Pick<Panel, 'sectionId' | 'label'>;
type ParsedLabel = { sectionId: string; prefix: string; sequenceNumber: number };

const NUMBERED_LABEL = /^([A-Z]{1,3})(\d{1,9})$/;
const FALLBACK_PREFIX = 'P';

function parseLabel({ sectionId, label }: LabeledPanel): ParsedLabel | null {
  const [, prefix, digits] = NUMBERED_LABEL.exec(label.toUpperCase()) ?? [];
  return prefix ? { sectionId, prefix, sequenceNumber: Number(digits) } : null;
}

/** "Roof" gives R, then RF; "Front riser" gives F, then FR, then FT. */
function listPrefixCandidates(sectionName: string): string[] {
  const asciiName = sectionName
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z ]/g, '');
  const [firstWord, secondWord = ''] = asciiName.split(' ').filter(Boolean);
  if (!firstWord) return [];
  const initial = firstWord.charAt(0);
  return [initial, initial + secondWord.charAt(0), initial + firstWord.slice(-1)];
}

function selectPrefix(section: Pick<Section, 'id' | 'name'>, labels: ParsedLabel[]): string {
  const currentPrefix = labels.findLast((label) => label.sectionId === section.id)?.prefix;
  if (currentPrefix) return currentPrefix;
  const usedPrefixes = new Set(labels.map((label) => label.prefix));
  const candidates = listPrefixCandidates(section.name);
  return candidates.find((prefix) => !usedPrefixes.has(prefix)) ?? candidates[0] ?? FALLBACK_PREFIX;
}

/** Returns a generator of consecutive labels for `section` that `projectPanels` does not use. */
export function createLabelGenerator(
  section: Pick<Section, 'id' | 'name'>,
  projectPanels: readonly LabeledPanel[],
): () => string {
  const labels = projectPanels.map(parseLabel).filter((label) => label !== null);
  const prefix = selectPrefix(section, labels);
  let sequenceNumber = labels
    .filter((label) => label.prefix === prefix)
    .reduce((highest, label) => Math.max(highest, label.sequenceNumber), 0);
  return () => {
    sequenceNumber += 1;
    return `${prefix}${sequenceNumber}`;
  };
}
