import {line} from '@exhibition/rules/schema';

export const PAGE_SIZE = 50;

export const cursorInput = line(200);

/**
 * One page of `query`, newest first by `timeColumn` with `idColumn` breaking ties. The
 * cursor is a position and not an offset, so rows that arrive meanwhile shift nothing.
 */
export async function newestFirst(query, [timeColumn, idColumn], cursor) {
  const [time, id = ''] = cursor?.split('_') ?? [];
  const rows = await query
    .select([`${timeColumn} as pageTime`, `${idColumn} as pageId`])
    .$if(Boolean(time), page =>
      page.where(eb =>
        eb(eb.refTuple(timeColumn, idColumn), '<', eb.tuple(time, id)),
      ),
    )
    .orderBy(timeColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return {items, next: rows[PAGE_SIZE] && `${last.pageTime}_${last.pageId}`};
}
