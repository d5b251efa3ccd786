import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Day } from "@/lib/dates";
import { useData } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { favouriteStickers } from "@/lib/stickers/favourites";
import { suggestStickers } from "@/lib/stickers/suggest";
import { TOUCH } from "@/lib/theme";

import { Button } from "../ui/button";
import { useTextZoom } from "../ui/measures";
import { StickerButton } from "./sticker-button";

// Reading all of a very long entry would delay Today.
const BODY_SAMPLE = 5000;

type Props = {
  date: Day;
  /** The day's words. The stickers that they suggest come first. */
  line: string;
  body: string;
  chosen: string | null;
  /** Pressing the chosen sticker again peels it off. */
  onChoose: (id: string | null) => void;
  onShowAll: () => void;
};

/** A row of stickers, each one tap away. Only typing reorders it, and never under a finger. */
export function StickerOffers({ date, line, body, chosen, onChoose, onShowAll }: Props) {
  const { t, language } = useI18n();
  const { width } = useWindowDimensions();
  const zoom = useTextZoom();
  const months = useData((data) => data.entries);
  const [held, setHeld] = useState<string[]>();

  const favourites = favouriteStickers(months, date);
  const room = width - 104 - 32 * zoom;
  const count = Math.max(2, Math.min(6, Math.floor(room / TOUCH)));
  const standing = [...suggestStickers(body.slice(0, BODY_SAMPLE), language), ...favourites];
  const offers = held ?? [...new Set([...suggestStickers(line, language), ...standing])];

  return (
    <View role="group" aria-label={t("stickers.offers")} style={styles.row}>
      {offers.slice(0, count).map((id) => (
        <StickerButton
          key={id}
          id={id}
          size={42}
          chosen={id === chosen}
          onPressIn={() => setHeld(offers)}
          onPressOut={() => setHeld(undefined)}
          onChoose={() => onChoose(id === chosen ? null : id)}
        />
      ))}
      <Button kind="quiet" label={t("stickers.all")} onPress={onShowAll} style={styles.all} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  all: { minWidth: TOUCH, paddingHorizontal: 4 },
});
