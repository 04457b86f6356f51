import { MINUTE_MS } from "@sorosoro/contract";
import { useIsFocused } from "expo-router";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { SwitchRow } from "@/components/ui/switch-row/SwitchRow";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLanguage } from "@/i18n/i18n";
import { minuteWords } from "@/lib/journey/legWords";
import { areAllMissed, type OptionGroups } from "@/lib/journey/optionGroups";
import { LEAVE_NOW, leaveAt, type SearchTime } from "@/lib/journey/searchTime";
import { changeSettings, useSettings } from "@/store/settingsStore";

interface Props {
  groups: OptionGroups;
  onSearchAt: (time: SearchTime) => void;
}

/** The switch for tight connections, and a way on when no option can be recommended. */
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

  function searchLater(): void {
    const lastLeaveBy = Math.max(...groups.tight.map(({ option }) => Date.parse(option.leaveBy)));
    onSearchAt(leaveAt(lastLeaveBy + MINUTE_MS));
  }

  if (areAllMissed(groups)) {
    return (
      <Notice announce={isInFront} icon={ClockAlert} tone="tight" title={t("allMissed.title")}>
        <Button label={t("allMissed.searchNow")} onPress={() => onSearchAt(LEAVE_NOW)} />
      </Notice>
    );
  }
  return (
    <>
      <SwitchRow
        label={count > 0 ? t("showTightCount", { count }) : t("showTight")}
        value={showTight}
        onChange={(value) => changeSettings({ showTight: value })}
      />
      {groups.recommended.length === 0 && !showTight && (
        <Notice
          announce={isInFront}
          icon={ClockAlert}
          tone="tight"
          title={t("allTight.title", { count })}
          body={t("allTight.body", { minutes: minuteWords(marginMin, language).text })}
        >
          <Button variant="secondary" label={t("allTight.later")} onPress={searchLater} />
        </Notice>
      )}
    </>
  );
}
