import { useIsFocused } from "expo-router";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLanguage } from "@/i18n/i18n";
import { minuteWords } from "@/lib/journey/legWords";
import { areAllMissed, type OptionGroups, timeAfter } from "@/lib/journey/optionGroups";
import { LEAVE_NOW, type SearchTime } from "@/lib/journey/searchTime";
import { useSettings } from "@/store/settingsStore";

interface Props {
  groups: OptionGroups;
  onSearchAt: (time: SearchTime) => void;
}

/** Announces the list, and offers a way on when no option in it can be recommended. */
export function ListStatus({ groups, onSearchAt }: Props): ReactNode {
  const { t } = useTranslation("results");
  const language = useLanguage();
  const { showTight, marginMin } = useSettings();
  // The list goes on ageing under the route detail, where its news would only confuse.
  const isInFront = useIsFocused();
  const count = groups.tight.length;

  // Said once, when the list arrives: a count that changes by itself would talk over the rider.
  const [found] = useState(groups.recommended.length + (showTight ? count : 0));
  useAnnouncement(found > 0 ? t("found", { count: found }) : undefined);

  if (areAllMissed(groups)) {
    return (
      <Notice announce={isInFront} icon={ClockAlert} tone="tight" title={t("allMissed.title")}>
        <Button label={t("allMissed.searchNow")} onPress={() => onSearchAt(LEAVE_NOW)} />
      </Notice>
    );
  }
  if (groups.recommended.length > 0 || showTight) return null;

  const hidden = groups.tight.map(({ option }) => option);
  const hidesLastBus = hidden.some(({ isLast }) => isLast);
  const minutes = minuteWords(marginMin, language).text;
  return (
    <Notice
      announce={isInFront}
      icon={ClockAlert}
      tone="tight"
      title={t("allTight.title", { count })}
      body={hidesLastBus ? t("allTight.last") : t("allTight.body", { minutes })}
    >
      {!hidesLastBus && (
        <Button
          variant="secondary"
          label={t("later")}
          onPress={() => onSearchAt(timeAfter(hidden))}
        />
      )}
    </Notice>
  );
}
