import type { Instant } from "@sorosoro/contract";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRouteSearch } from "@/api/useRouteSearch";
import { LinkButton } from "@/components/journey/LinkButton";
import { Unanswered } from "@/components/journey/Unanswered";
import { Notice } from "@/components/ui/notice/Notice";
import { Section } from "@/components/ui/section/Section";
import { OptionRow } from "@/features/results/components/OptionRow";
import { groupOptions, optionToTake } from "@/lib/journey/optionGroups";
import type { Search } from "@/lib/journey/search";
import { LEAVE_NOW } from "@/lib/journey/searchTime";
import { openInMapApp } from "@/services/handoff/openInMapApp";
import { useJourney } from "@/store/journeyStore";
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
  const next = optionToTake(groups) ?? groups.tight.at(0);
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
