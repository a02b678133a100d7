import { format } from 'date-fns/format';
import { formatDate } from '../dates/formatDate';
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

/** `Jan 7, 2027, 3:05 PM`. The time distinguishes two copies from the same day. */
export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDate(date)}, ${format(date, 'h:mm a')}`;
}
