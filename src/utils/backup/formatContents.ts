import { formatCount } from '../format/formatCount';
import type { ContentCounts } from './summarizeBackup';

/** `2 projects, 80 panels`, without the counts that are 0. */
export function formatContents(counts: ContentCounts): string {
  const countedNouns: [number, string][] = [
    [counts.projectCount, 'project'],
    [counts.panelCount, 'panel'],
    [counts.photoCount, 'photo'],
    [counts.quoteVersionCount, 'quote version'],
    [counts.signatureCount, 'signature'],
    [counts.materialCount, 'material'],
    [counts.savedChargeCount, 'saved charge'],
  ];
  return countedNouns
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(', ');
}
