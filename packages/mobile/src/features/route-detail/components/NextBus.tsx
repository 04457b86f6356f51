import type { Instant } from "@sorosoro/contract";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice/Notice";
import { Section } from "@/components/ui/section/Section";
import { useRouteSearch } from "@/features/results/api/useRouteSearch";
import { LinkButton } from "@/features/results/components/LinkButton";
import { OptionRow } from "@/features/results/components/OptionRow";
import { Unanswered } from "@/features/results/components/Unanswered";
import { groupOptions } from "@/features/results/lib/optionGroups";
import type { Search } from "@/features/results/lib/search";
import { useJourney } from "@/features/results/store/journeyStore";
import { LEAVE_NOW } from "@/features/search-time/lib/searchTime";
import { openInMapApp } from "@/services/handoff/openInMapApp";
import { useSettings } from "@/store/settingsStore";

interface Props {
  /** The search whose bus is lost. */
  after: Search;
  now: Instant;
}

/** Searches again, from now and from wherever the rider has got to, and offers the best way. */
export function NextBus({ after, now }: Props): ReactNode {
  const { t } = useTranslation(["routeDetail", "results"]);
  const marginMin = useSettings((settings) => settings.marginMin);
  const search = { ...after, time: LEAVE_NOW };
  const { data: answer, error, isFetching, refetch } = useRouteSearch(search);

  // The results screen may hold an older answer to the same search.
  if (!answer || error || isFetching) {
    return <Unanswered error={isFetching ? null : error} onRetry={() => void refetch()} />;
  }

  const { options, nextOption } = answer.reply;
  const groups = groupOptions(nextOption ? [nextOption] : options, LEAVE_NOW, now, marginMin);
  const next = groups.recommended.at(0) ?? groups.tight.at(0);
  if (!next) {
    return (
      <Notice icon={Hourglass} title={t("nextBus.none")}>
        <LinkButton
          label={t("results:empty.openMapApp")}
          open={() => openInMapApp(answer.from, search.onward?.point ?? answer.to)}
        />
      </Notice>
    );
  }
  return (
    <Section title={t("nextBus.title")}>
      <OptionRow
        {...next}
        now={now}
        isBest
        onOpen={(option) => useJourney.setState({ journey: { search, answer, option } })}
      />
    </Section>
  );
}
