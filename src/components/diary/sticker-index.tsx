import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { spokenAverageMood, spokenCount } from "@/lib/diary/spoken";
import { averageMoods, countStickers } from "@/lib/diary/sticker-counts";
import { useI18n } from "@/lib/live/i18n";
import { STEPS } from "@/lib/records/fields";
import { allEntries, type Months } from "@/lib/records/months";
import { stickerName } from "@/lib/stickers/label";

import { MoodFace } from "../mood/mood-face";
import { Sticker } from "../stickers/sticker";
import { EmptyState } from "../ui/empty-state";
import { Icon } from "../ui/icon";
import { LONG_LIST } from "../ui/long-list";
import { Row } from "../ui/row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

type Props = {
  months: Months;
  chosen: string | null;
  onChoose: (id: string | null) => void;
  onClose: () => void;
};

/** Every sticker in the diary, most used first. Choosing the chosen one again shows all days. */
export function StickerIndex({ months, chosen, onChoose, onClose }: Props) {
  const { t, format } = useI18n();
  const entries = allEntries(months);
  const moods = averageMoods(entries);

  function choose(id: string) {
    onClose();
    onChoose(id === chosen ? null : id);
  }

  return (
    <Sheet tall list title={t("diary.byStickers")} onClose={onClose}>
      <FlashList
        {...LONG_LIST}
        data={countStickers(entries)}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState title={t("diary.noStickers")} message={t("diary.stickerHint")} />
        }
        renderItem={({ item }) => (
          <Row
            title={stickerName(t, item.id)}
            detail={spokenCount(t, format, item)}
            pressed={item.id === chosen}
            leading={<Sticker id={item.id} size={48} />}
            trailing={
              <>
                <AverageMood average={moods.get(item.id)} />
                {item.id === chosen && <Icon icon={Check} tone="accent" />}
              </>
            }
            onPress={() => choose(item.id)}
          />
        )}
      />
    </Sheet>
  );
}

function AverageMood({ average }: { average: number | undefined }) {
  const { t, format } = useI18n();
  if (average === undefined) return null;
  const nearest = STEPS.find((step) => step === Math.round(average));
  return (
    <View role="img" aria-label={spokenAverageMood(t, format, average)} style={styles.mood}>
      {nearest && <MoodFace mood={nearest} size={26} />}
      <Text variant="caption" tone="muted">
        {format.average(average)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ mood: { minWidth: 32, alignItems: "center", gap: 2 } });
