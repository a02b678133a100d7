import { formatList } from '../format/formatList';
import type { Material } from '../model/material';
import type { Panel } from '../model/panel';

/** What the user opens to fix the cause of a notice. */
export type NoticeTarget = { panels: Panel[] } | { material: Material };

export type JobNotice = { message: string; actionLabel: string; target: NoticeTarget };

/** No notice for no panels; otherwise their labels followed by the matching text. */
export function createPanelNotices(
  panels: Panel[],
  singularText: string,
  pluralText: string,
): JobNotice[] {
  if (panels.length === 0) return [];
  const labels = formatList(panels.map((panel) => panel.label));
  const message = `${labels} ${panels.length === 1 ? singularText : pluralText}`;
  return [{ message, actionLabel: 'Review', target: { panels } }];
}
