const MAX_LISTED_ITEM_COUNT = 4;

/** `F1, F2 and F3`; a longer list ends in `and 12 more`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  const isTruncated = items.length > MAX_LISTED_ITEM_COUNT;
  const leadingItems = items.slice(0, isTruncated ? MAX_LISTED_ITEM_COUNT - 1 : -1);
  const ending = isTruncated ? `${items.length - leadingItems.length} more` : items.at(-1);
  return `${leadingItems.join(', ')} and ${ending}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
