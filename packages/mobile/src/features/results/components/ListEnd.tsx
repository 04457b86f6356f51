import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TimesFootnote } from "@/components/journey/TimesFootnote";
import { Button } from "@/components/ui/button/Button";
import { type JudgedOption, timeAfter } from "@/lib/journey/optionGroups";
import { listsLatestFirst, type SearchTime } from "@/lib/journey/searchTime";

interface Props {
  rows: readonly JudgedOption[];
  time: SearchTime;
  onSearchAt: (time: SearchTime) => void;
}

/** Under the last row: a way to the buses after it, and whose times these are. */
export function ListEnd({ rows, time, onSearchAt }: Props): ReactNode {
  const { t } = useTranslation("results");
  const options = rows.map(({ option }) => option);
  const goesOn = !listsLatestFirst(time) && !options.some(({ isLast }) => isLast);
  return (
    <>
      {goesOn && (
        <Button variant="plain" label={t("later")} onPress={() => onSearchAt(timeAfter(options))} />
      )}
      <TimesFootnote options={options} />
    </>
  );
}
