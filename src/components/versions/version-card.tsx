import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { wallClock } from "@/lib/dates";
import type { ListedVersion } from "@/lib/diary/versions";
import { diary, versions } from "@/lib/live/diary";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { now } from "@/lib/live/now";
import { withDraft } from "@/lib/records/draft";
import { hasText } from "@/lib/records/fields";
import { textsOfDay } from "@/lib/records/version";
import { excerpt, withoutPiledMarks } from "@/lib/text";

import { useOfferUndo } from "../entry/use-offer-undo";
import { Sticker } from "../stickers/sticker";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { confirm } from "../ui/dialog";
import { Text } from "../ui/text";
import { useToastFailure } from "../ui/use-toast-failure";

const FOLDED_LENGTH = 200;

type Props = { listed: ListedVersion; showsDate?: boolean };

export function VersionCard({ listed: { set, version }, showsDate = true }: Props) {
  const { t, format } = useI18n();
  const zone = useCell(now, (time) => time.zone);
  const offerUndo = useOfferUndo();
  const toastFailure = useToastFailure();
  const [unfolded, setUnfolded] = useState<typeof version>();

  const { stickerId } = withDraft(version.entry, version.draft);
  const texts = [...new Set(textsOfDay(version).filter(hasText))];
  const isFolded = unfolded !== version && texts.some((text) => text.length > FOLDED_LENGTH);
  const made = wallClock(Date.parse(set.at), zone);
  const cause = t(version.isFromFile ? "versions.fromFile" : `versions.${set.cause}`);

  async function erase() {
    const isSure = await confirm({
      title: t("versions.eraseTitle"),
      message: t("versions.eraseMessage"),
      action: t("versions.erase"),
    });
    if (isSure) toastFailure(await versions.erase(version));
  }

  return (
    <Card role="group" aria-label={`${format.title(version.date, "full")}, ${cause}`}>
      <View style={styles.head}>
        <View style={styles.words}>
          {showsDate && <Text variant="strong">{format.title(version.date, "full")}</Text>}
          <Text variant="caption" tone="muted">
            {cause}
          </Text>
          <Text variant="caption" tone="muted">
            {`${format.day(made.date, "medium")} ${format.time(made.time)}`}
          </Text>
        </View>
        {stickerId !== null && <Sticker id={stickerId} size={40} date={version.date} />}
      </View>
      {texts.length === 0 && <Text tone="muted">{t("versions.noWords")}</Text>}
      {texts.map((text, index) => (
        <Text key={index} selectable>
          {withoutPiledMarks(isFolded ? excerpt(text, FOLDED_LENGTH) : text)}
        </Text>
      ))}
      <View style={styles.actions}>
        <Button
          kind="soft"
          label={t("versions.restoreAction")}
          onPress={async () => offerUndo("restored", await diary.restore(version))}
        />
        <Button kind="danger" label={t("versions.erase")} onPress={erase} />
        {isFolded && (
          <Button kind="quiet" label={t("versions.showAll")} onPress={() => setUnfolded(version)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 8 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
