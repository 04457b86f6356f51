import { nameIn, type RouteOption } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { legNames } from "@/lib/journey/legNames";
import { joinWords } from "@/lib/journey/legWords";
import { ridesOf } from "@/lib/journey/rides";

/** What kind of times and fares these are, and whose. */
export function TimesFootnote({ options }: { options: readonly RouteOption[] }): ReactNode {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const rides = options.flatMap(ridesOf);
  const operators = rides.flatMap((ride) => legNames(ride).operator ?? []);
  const facts = [
    t(rides.some(({ live }) => live) ? "partlyLive" : "scheduled"),
    rides.some(({ fareYen }) => fareYen !== undefined) && t("fareNote"),
  ];
  const names = new Set(operators.map((operator) => nameIn(operator, language)));
  return (
    <Text variant="caption" color="secondary" center>
      {joinWords(facts, "fact", language)}
      {names.size > 0 && `\n${joinWords([...names], "phrase", language)}`}
    </Text>
  );
}
