import { useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { useI18n } from "@/lib/live/i18n";
import { SHEETS, type SheetId } from "@/lib/stickers/catalogue";
import { layOutGrid, type GridRow, type StickerGroup } from "@/lib/stickers/grid-layout";
import { GUTTER } from "@/lib/theme";

import { EmptyState } from "../ui/empty-state";
import { usePageWidth, useTextZoom } from "../ui/measures";
import { Text } from "../ui/text";
import { SheetJumps } from "./sheet-jumps";
import { StickerButton } from "./sticker-button";

// Each divides a sheet of twelve into full rows.
const COLUMNS = [6, 4, 3];
const CELL_WIDTH = 83;
const STICKER = 60;
const TEXT_LINE = 19;
// The least that the picker's title, search field and jumps take of the window.
const ABOVE_LIST = 200;

type GroupId = SheetId | "matches" | "offers" | "recent";

type Props = {
  /** What a search found, shown in place of everything else. */
  matches: string[] | undefined;
  suggested: string[];
  recent: string[];
  chosen: string | null;
  onChoose: (id: string) => void;
};

/**
 * The picker's stickers. Row heights follow from the text size, so the list opens in one pass with
 * only what is in view, and jumps to a sheet that it has not drawn yet.
 */
export function StickerGrid({ matches, suggested, recent, chosen, onChoose }: Props) {
  const { t } = useI18n();
  const zoom = useTextZoom();
  const fit = (usePageWidth() - 2 * GUTTER) / (CELL_WIDTH * zoom);
  const room = useWindowDimensions().height - ABOVE_LIST;
  const list = useRef<FlatList<GridRow<GroupId>>>(null);
  const [scrolledTo, setScrolledTo] = useState<GroupId>();

  const columns = COLUMNS.find((count) => count <= fit) ?? 2;
  const groups: StickerGroup<GroupId>[] = matches
    ? [{ id: "matches", stickers: matches }]
    : [
        { id: "offers", stickers: suggested.slice(0, columns) },
        { id: "recent", stickers: recent.slice(0, columns) },
        ...SHEETS.map(({ id, stickers }) => ({ id, stickers: stickers.map((one) => one.id) })),
      ];
  const titleHeight = Math.ceil(16 + TEXT_LINE * zoom);
  const rowHeight = Math.ceil(STICKER + 6 + 2 * TEXT_LINE * zoom);
  const rows = layOutGrid(groups, { columns, titleHeight, rowHeight });
  // Room after the last sheet lets a jump bring it to the top, like any other.
  const lastSheet = rows.filter((row) => row.group === SHEETS.at(-1)?.id);
  const roomAfter = matches ? 0 : lastSheet.reduce((left, row) => left - row.height, room);

  function jump(sheet: SheetId) {
    const index = rows.findIndex((row) => row.group === sheet);
    list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      {!matches && <SheetJumps current={scrolledTo ?? rows[0]?.group} onJump={jump} />}
      <FlatList
        ref={list}
        testID="sticker-grid"
        data={rows}
        getItemLayout={(_, index) => ({
          index,
          offset: rows[index]?.top ?? 0,
          length: rows[index]?.height ?? 0,
        })}
        initialNumToRender={rows.filter((row) => row.top < room).length}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setScrolledTo(rows.findLast((row) => row.top <= contentOffset.y + titleHeight)?.group)
        }
        contentContainerStyle={[styles.list, { paddingBottom: Math.max(0, roomAfter) }]}
        ListEmptyComponent={
          <EmptyState title={t("stickers.noMatch")} message={t("stickers.noMatchHint")} />
        }
        renderItem={({ item: { group, stickers, height } }) =>
          stickers ? (
            <View style={[styles.row, { height }]}>
              {stickers.map((id) => (
                <StickerButton
                  key={id}
                  named
                  id={id}
                  size={STICKER}
                  chosen={id === chosen}
                  style={{ width: `${100 / columns}%` }}
                  onChoose={onChoose}
                />
              ))}
            </View>
          ) : (
            <View style={[styles.title, { height }]}>
              <Text
                role="heading"
                aria-level={3}
                variant="label"
                tone="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`stickers.${group}`)}
              </Text>
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  title: { justifyContent: "center", paddingTop: 4 },
  row: { flexDirection: "row", alignItems: "flex-start" },
});
