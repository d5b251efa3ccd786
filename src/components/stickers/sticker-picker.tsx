import { FlashList } from "@shopify/flash-list";
import Eraser from "lucide-react-native/icons/eraser";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { SHEETS } from "@/lib/stickers/catalogue";
import { recentStickers } from "@/lib/stickers/favourites";
import { searchStickers, suggestStickers } from "@/lib/stickers/suggest";
import { GUTTER } from "@/lib/theme";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Field } from "../ui/field";
import { LONG_LIST } from "../ui/long-list";
import { usePageWidth, useTextZoom } from "../ui/measures";
import { SectionTitle } from "../ui/section";
import { Sheet } from "../ui/sheet";
import { StickerButton } from "./sticker-button";

// Each divides a sheet of twelve into full rows.
const COLUMNS = [6, 4, 3];
const CELL_WIDTH = 84;

type Props = {
  /** Names the day when that is not plain from the screen behind. */
  title?: string;
  /** The day's words. The stickers that they suggest come first. */
  text?: string;
  chosen: string | null;
  onChoose: (id: string | null) => void;
  onClose: () => void;
};

export function StickerPicker({ title, text = "", chosen, onChoose, onClose }: Props) {
  const { t, language } = useI18n();
  const width = usePageWidth();
  const zoom = useTextZoom();
  const recents = recentStickers(useData((data) => data.entries));
  const [query, setQuery] = useState("");

  const fit = (width - 2 * GUTTER) / (CELL_WIDTH * zoom);
  const columns = COLUMNS.find((count) => count <= fit) ?? 2;
  const groups = query.trim()
    ? [{ title: t("stickers.matches"), ids: searchStickers(query, language) }]
    : [
        { title: t("stickers.offers"), ids: suggestStickers(text, language).slice(0, columns) },
        { title: t("stickers.recent"), ids: recents.slice(0, columns) },
        ...SHEETS.map(({ id, stickers }) => ({
          title: t(`stickers.${id}`),
          ids: stickers.map((sticker) => sticker.id),
        })),
      ];
  const rows = groups.flatMap(({ title, ids }) =>
    ids.length === 0 ? [] : [title, ...inRows(ids, columns)],
  );

  function choose(id: string | null) {
    onClose();
    onChoose(id);
  }

  return (
    <Sheet tall list title={title ?? t("stickers.title")} onClose={onClose}>
      <View style={styles.search}>
        <Field
          bare
          label={t("stickers.search")}
          placeholder={t("stickers.search")}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      <FlashList
        {...LONG_LIST}
        data={rows}
        extraData={chosen}
        getItemType={(row) => typeof row}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState title={t("stickers.noMatch")} message={t("stickers.noMatchHint")} />
        }
        renderItem={({ item: row }) =>
          typeof row === "string" ? (
            <View style={styles.title}>
              <SectionTitle title={row} />
            </View>
          ) : (
            <View style={styles.row}>
              {row.map((id) => (
                <StickerButton
                  key={id}
                  named
                  id={id}
                  size={60}
                  chosen={id === chosen}
                  style={{ width: `${100 / columns}%` }}
                  onChoose={choose}
                />
              ))}
            </View>
          )
        }
      />
      <View style={styles.footer}>
        <Button
          kind="neutral"
          icon={Eraser}
          label={t("stickers.none")}
          onPress={() => choose(null)}
        />
      </View>
    </Sheet>
  );
}

function inRows(ids: string[], columns: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / columns) }, (_, row) =>
    ids.slice(row * columns, (row + 1) * columns),
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 4 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  title: { paddingTop: 16, paddingBottom: 8 },
  row: { flexDirection: "row", paddingBottom: 4 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
