import type { RouteOption } from "@sorosoro/contract";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useRouteSearch } from "@/api/useRouteSearch";
import { TimesFootnote } from "@/components/journey/TimesFootnote";
import { Unanswered } from "@/components/journey/Unanswered";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { ListScreen } from "@/components/ui/screen/ListScreen";
import { SearchTimeBar } from "@/features/search-time/components/SearchTimeBar";
import { useDoorName } from "@/hooks/useDoorName";
import { useEndpointName } from "@/hooks/useEndpointName";
import { useNow } from "@/hooks/useNow";
import { calendarDate, clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords } from "@/lib/journey/legWords";
import { groupOptions, listedOptions } from "@/lib/journey/optionGroups";
import type { Search } from "@/lib/journey/search";
import type { SearchTime } from "@/lib/journey/searchTime";
import { showJourney } from "@/store/journeyStore";
import { useSettings } from "@/store/settingsStore";
import { useTheme } from "@/theme/ThemeProvider";
import { useHeldUnderFinger } from "../hooks/useHeldUnderFinger";
import { AnswerNotes } from "./AnswerNotes";
import { ListStatus } from "./ListStatus";
import { NoBuses } from "./NoBuses";
import { OptionRow } from "./OptionRow";
import { RefreshButton } from "./RefreshButton";

const SLACK_REFRESH_MS = 30_000;

/** A search's options. The time is this screen's own, so the next search from home is from now. */
export function Results({ origin, destination, onward, time: firstTime }: Search): ReactNode {
  const { t } = useTranslation(["results", "map"]);
  const language = useLanguage();
  const { stacked } = useTheme();
  const { marginMin, showTight } = useSettings();

  const [time, setTime] = useState(firstTime);
  const search = useMemo(
    () => ({ origin, destination, onward, time }),
    [origin, destination, onward, time],
  );
  const query = useRouteSearch(search);
  const [{ answer, error, now }, fingerHandlers] = useHeldUnderFinger({
    answer: query.data,
    error: query.error,
    now: useNow(SLACK_REFRESH_MS),
  });
  // The pull-down spinner shifts the rows, so it shows for a pull and for no other refresh.
  const [isPulled, setPulled] = useState(false);

  const options = answer?.reply.options ?? [];
  const groups = groupOptions(options, time, now, marginMin);
  const rows = listedOptions(groups, time, showTight);
  const best = groups.recommended.at(0)?.option;

  const openOption = useCallback(
    (option: RouteOption) => {
      if (answer) showJourney("/route", { search, answer, option });
    },
    [search, answer],
  );
  async function refresh(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (isSuccess && answer) AccessibilityInfo.announceForAccessibility(t("updated"));
  }
  function pull(): void {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }
  function searchAt(next: SearchTime): void {
    if (next === time) void refresh();
    else setTime(next);
  }

  const { from, spokenFrom } = useEndpointName()(origin);
  const to = useDoorName(destination);
  const when =
    "at" in time ? calendarDate(time.at, language) : answer && clockTime(answer.searchedAt);

  return (
    <ListScreen
      title={to.text}
      spokenTitle={to.spoken}
      eyebrow={joinWords([from, when], "fact", language)}
      spokenEyebrow={joinWords([spokenFrom, when], "phrase", language)}
      actions={
        answer && (
          <IconButton
            icon={MapIcon}
            label={t("map:title")}
            onPress={() => showJourney("/map", { search, answer, option: best })}
          />
        )
      }
      above={
        <>
          <View style={stacked ? styles.stackedControls : styles.controls}>
            <SearchTimeBar time={time} onChange={searchAt} />
            {answer && <RefreshButton isBusy={query.isFetching} onPress={refresh} />}
          </View>
          {answer ? (
            <AnswerNotes search={search} answer={answer} error={error} onRetry={refresh} />
          ) : (
            <Unanswered error={error} onRetry={refresh} />
          )}
          {options.length > 0 ? (
            <ListStatus groups={groups} onSearchAt={searchAt} />
          ) : (
            answer && <NoBuses search={search} answer={answer} now={now} onSearchAt={searchAt} />
          )}
        </>
      }
      list={{
        ...fingerHandlers,
        data: rows,
        keyExtractor: ({ option }) => option.id,
        renderItem: ({ item }) => (
          <OptionRow {...item} now={now} isBest={item.option === best} onOpen={openOption} />
        ),
        refreshing: isPulled,
        onRefresh: pull,
      }}
      below={rows.length > 0 && <TimesFootnote options={rows.map(({ option }) => option)} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
  stackedControls: { alignItems: "flex-start" },
});
