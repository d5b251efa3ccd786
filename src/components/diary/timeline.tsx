import { useIsFocused } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { latestFirst } from "@/lib/diary/timeline";
import { useI18n } from "@/lib/live/i18n";
import { usePrepareSearch, useSearch } from "@/lib/live/search";
import type { Months } from "@/lib/records/months";
import type { Found } from "@/lib/search/find";

import { DamageNotice } from "../shell/damage-notice";
import { EmptyState } from "../ui/empty-state";
import { PageScroll } from "../ui/page";
import { Text } from "../ui/text";
import { useAnnouncement } from "../ui/use-announcement";
import { EmptyDiary } from "./empty-diary";
import { EntryList } from "./entry-list";
import { SearchBar } from "./search-bar";
import { StickerBanner } from "./sticker-banner";
import { StickerIndex } from "./sticker-index";

/** Which days the timeline shows. */
export type Filter = { query: string; stickerId: string | null };

type Props = { months: Months; filter: Filter; onFilter: (filter: Filter) => void };

export function Timeline(props: Props) {
  if (Object.keys(props.months).length > 0) return <WrittenDays {...props} />;
  return (
    <PageScroll>
      <DamageNotice />
      <EmptyDiary />
    </PageScroll>
  );
}

function WrittenDays({ months, filter, onFilter }: Props) {
  const { stickerId } = filter;
  const query = useDeferredValue(filter.query);
  const [isIndexOpen, setIndexOpen] = useState(false);
  const [hasBegunSearch, setBegunSearch] = useState(false);

  usePrepareSearch(months, useIsFocused() && (hasBegunSearch || query !== ""));
  const entries = latestFirst(months, stickerId);
  const found = useSearch(entries, query);
  const chooseSticker = (id: string | null) => onFilter({ ...filter, stickerId: id });

  return (
    <>
      <SearchBar
        query={filter.query}
        isFiltered={stickerId !== null}
        onChange={(typed) => onFilter({ ...filter, query: typed })}
        onFocus={() => setBegunSearch(true)}
        onFilter={() => setIndexOpen(true)}
      />
      <EntryList
        entries={found?.entries ?? []}
        terms={found?.terms ?? []}
        subject={`${stickerId} ${query}`}
        header={
          <View style={styles.header}>
            <DamageNotice />
            {stickerId !== null && (
              <StickerBanner id={stickerId} entries={entries} onClear={() => chooseSticker(null)} />
            )}
            <SearchStatus found={found} />
          </View>
        }
      />
      {isIndexOpen && (
        <StickerIndex
          months={months}
          chosen={stickerId}
          onChoose={chooseSticker}
          onClose={() => setIndexOpen(false)}
        />
      )}
    </>
  );
}

function SearchStatus({ found }: { found: Found | undefined }) {
  const { t } = useI18n();
  const isAsked = found?.terms.length !== 0;
  const count = found?.entries.length;
  const words =
    count === undefined
      ? t("diary.searching")
      : t(found?.isClose ? "diary.foundClose" : "diary.found", { count });
  useAnnouncement(isAsked ? words : undefined);
  if (!isAsked) return null;
  return (
    <View role="status" aria-live="polite">
      {count === 0 ? (
        <EmptyState title={t("diary.noMatch")} message={t("diary.noMatchHint")} />
      ) : (
        <Text variant="label">{words}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 12 } });
