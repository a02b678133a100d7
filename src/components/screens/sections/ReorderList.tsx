import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../../../utils/collections/splitIntoChunks';
import { SPACING } from '../../theme/metrics';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { ReorderPage } from './ReorderPage';
import { type ReorderItem, ReorderRow } from './ReorderRow';

/** `Sortable.Grid` mounts all of its rows, so a longer list is split into pages. */
const ROWS_PER_PAGE = 40;

type Props = { items: ReorderItem[]; onReorder: (items: ReorderItem[]) => void };

/** Dragging moves a row within its page. The arrow buttons also move it to an adjacent page. */
export function ReorderList({ items, onReorder }: Props): ReactElement {
  const [page, setPage] = useState({ index: 0, shouldScrollToEnd: false });
  const itemsByPage = splitIntoChunks(items, ROWS_PER_PAGE);
  const pageChoices = itemsByPage.map(({ length }, index) => ({
    value: index,
    label: `${index * ROWS_PER_PAGE + 1}–${index * ROWS_PER_PAGE + length}`,
  }));

  function renderRow(item: ReorderItem): ReactElement {
    const index = items.indexOf(item);
    function moveItem(targetIndex: number): void {
      onReorder(items.toSpliced(index, 1).toSpliced(targetIndex, 0, item));
      const targetPageIndex = Math.floor(targetIndex / ROWS_PER_PAGE);
      setPage({ index: targetPageIndex, shouldScrollToEnd: targetPageIndex < page.index });
    }
    return <ReorderRow item={item} index={index} itemCount={items.length} onMove={moveItem} />;
  }

  return (
    <>
      {pageChoices.length > 1 && (
        <View style={styles.pageChoices}>
          <ChoiceChips
            label="Rows shown"
            choices={pageChoices}
            value={page.index}
            onChange={(index) => setPage({ index, shouldScrollToEnd: false })}
            isScrollable
          />
        </View>
      )}
      <ReorderPage
        key={page.index}
        items={itemsByPage[page.index] ?? []}
        shouldScrollToEnd={page.shouldScrollToEnd}
        renderRow={renderRow}
        onReorder={(pageItems) => onReorder(itemsByPage.toSpliced(page.index, 1, pageItems).flat())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pageChoices: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
