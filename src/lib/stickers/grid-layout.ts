export type StickerGroup<Id> = { id: Id; stickers: readonly string[] };

/** A group's title, or one row of its stickers. */
export type GridRow<Id> = {
  key: string;
  group: Id;
  stickers?: string[];
  top: number;
  height: number;
};

type Options = { columns: number; titleHeight: number; rowHeight: number };

/** Groups of stickers as rows whose places are known unmeasured. An empty group has no title. */
export function layOutGrid<Id extends string>(
  groups: readonly StickerGroup<Id>[],
  { columns, titleHeight, rowHeight }: Options,
): GridRow<Id>[] {
  const rows: GridRow<Id>[] = [];
  let top = 0;
  for (const { id: group, stickers } of groups) {
    if (stickers.length === 0) continue;
    rows.push({ key: group, group, top, height: titleHeight });
    top += titleHeight;
    for (let first = 0; first < stickers.length; first += columns) {
      const row = stickers.slice(first, first + columns);
      rows.push({ key: `${group} ${first}`, group, stickers: row, top, height: rowHeight });
      top += rowHeight;
    }
  }
  return rows;
}
