import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/switch-row/SwitchRow";
import type { OptionGroups } from "@/lib/journey/optionGroups";
import type { SearchTime } from "@/lib/journey/searchTime";
import { changeSettings, useSettings } from "@/store/settingsStore";

interface Props {
  groups: OptionGroups;
  time: SearchTime;
}

export function TightSwitch({ groups, time }: Props): ReactNode {
  const { t } = useTranslation("results");
  const showTight = useSettings((settings) => settings.showTight);
  const count = groups.tight.length;
  // From now, a bus may turn tight at any moment: a switch that came and went would shift the rows.
  const mayTurnTight = time.kind === "now" && groups.recommended.length > 0;
  if (count === 0 && !mayTurnTight) return null;
  return (
    <SwitchRow
      label={count > 0 ? t("showTightCount", { count }) : t("showTight")}
      value={showTight}
      onChange={(value) => changeSettings({ showTight: value })}
    />
  );
}
