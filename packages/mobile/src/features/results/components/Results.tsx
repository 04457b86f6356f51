import type { FlashListRef } from "@shopify/flash-list";
import type { RouteOption } from "@sorosoro/contract";
import MapIcon from "lucide-react-native/icons/map";
import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useRouteSearch } from "@/api/useRouteSearch";
import { Unanswered } from "@/components/journey/Unanswered";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { ListScreen } from "@/components/ui/screen/ListScreen";
import { SearchTimeBar } from "@/features/search-time/components/SearchTimeBar";
import { useDoorName } from "@/hooks/useDoorName";
import { useEndpointName } from "@/hooks/useEndpointName";
import { useIsCrowded } from "@/hooks/useIsCrowded";
import { useNow } from "@/hooks/useNow";
import { calendarDate, clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords } from "@/lib/journey/legWords";
import {
  groupOptions,
  type JudgedOption,
  listedOptions,
  optionToTake,
} from "@/lib/journey/optionGroups";
import type { Search } from "@/lib/journey/search";
import type { SearchTime } from "@/lib/journey/searchTime";
import { showJourney } from "@/store/journeyStore";
import { useSettings } from "@/store/settingsStore";
import { useTheme } from "@/theme/ThemeProvider";
import { useHeldUnderFinger } from "../hooks/useHeldUnderFinger";
import { AnswerNotes } from "./AnswerNotes";
import { ListEnd } from "./ListEnd";
import { ListStatus } from "./ListStatus";
import { NoBuses } from "./NoBuses";
import { OptionRow } from "./OptionRow";
import { OptionsButton } from "./OptionsButton";
import { RefreshButton } from "./RefreshButton";
import { TightSwitch } from "./TightSwitch";

const SLACK_REFRESH_MS = 30_000;
const STAY_AT_TOP = { autoscrollToTopThreshold: 1 };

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
  const list = useRef<FlashListRef<JudgedOption>>(null);
  const isCrowded = useIsCrowded();
  const [wantsControls, setWantsControls] = useState(false);
  const showsControls = wantsControls || !isCrowded;

  const options = answer?.reply.options ?? [];
  const groups = groupOptions(options, time, now, marginMin);
  const rows = listedOptions(groups, time, showTight);
  const best = optionToTake(groups)?.option;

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
    showControls(false);
    if (next === time) void refresh();
    else setTime(next);
  }
  function showControls(isWanted: boolean): void {
    setWantsControls(isWanted);
    list.current?.scrollToTop();
  }

  const { from, spokenFrom } = useEndpointName()(origin);
  const to = useDoorName(destination);
  const when =
    "at" in time ? calendarDate(time.at, language) : answer && clockTime(answer.searchedAt);
  const refreshButton = answer && <RefreshButton isBusy={query.isFetching} onPress={refresh} />;

  return (
    <ListScreen
      title={to.text}
      spokenTitle={to.spoken}
      eyebrow={joinWords([from, when], "fact", language)}
      spokenEyebrow={joinWords([spokenFrom, when], "phrase", language)}
      titleLast={!showsControls}
      actions={
        <>
          {isCrowded && <OptionsButton isOpen={wantsControls} onChange={showControls} />}
          {stacked && refreshButton}
          {answer && (
            <IconButton
              icon={MapIcon}
              label={t("map:title")}
              onPress={() => showJourney("/map", { search, answer, option: best })}
            />
          )}
        </>
      }
      above={
        <>
          {showsControls && (
            <View style={styles.controls}>
              <SearchTimeBar time={time} onChange={searchAt} />
              {!stacked && refreshButton}
            </View>
          )}
          {answer ? (
            <AnswerNotes search={search} answer={answer} error={error} onRetry={refresh} />
          ) : (
            <Unanswered error={error} onRetry={refresh} />
          )}
          {(showsControls || !best) && <TightSwitch groups={groups} time={time} />}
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
        ref: list,
        // The list scrolls to keep the row in view still. That suits buses that drop out above it,
        // but a list that the rider has just asked for must show its top, so its rows get new keys.
        keyExtractor: ({ option }) => JSON.stringify([time, showTight, option.id]),
        maintainVisibleContentPosition: STAY_AT_TOP,
        renderItem: ({ item }) => (
          <OptionRow {...item} now={now} isBest={item.option === best} onOpen={openOption} />
        ),
        refreshing: isPulled,
        onRefresh: pull,
      }}
      below={rows.length > 0 && <ListEnd rows={rows} time={time} onSearchAt={searchAt} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
});
