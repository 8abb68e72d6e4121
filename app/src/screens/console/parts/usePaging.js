import {useState} from 'react';

/**
 * Cuts a list that is held whole into pages of `size`, and opens on the one with `firstIndex`.
 * Gives the page's `rows`, the props of its `pager`, and `turnTo(index)`.
 */
export default function usePaging(items, size, firstIndex = 0) {
  const [wantedIndex, turnTo] = useState(firstIndex);
  const index = Math.max(0, Math.min(wantedIndex, items.length - 1));
  const skipped = index - (index % size);
  const rows = items.slice(skipped, skipped + size);
  const pager = {
    skipped,
    shown: rows.length,
    total: items.length,
    onPrevious: skipped > 0 && (() => turnTo(skipped - size)),
    onNext: skipped + size < items.length && (() => turnTo(skipped + size)),
  };
  return {rows, pager, turnTo};
}
