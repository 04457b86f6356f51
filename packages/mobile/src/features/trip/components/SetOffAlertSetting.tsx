import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui/switch-row/SwitchRow";
import { useTracking } from "../store/tripStore";

export function SetOffAlertSetting(): ReactNode {
  const { t } = useTranslation("trip");
  return (
    <SwitchRow
      label={t("alert.setting")}
      detail={t("alert.settingDetail")}
      value={useTracking((tracking) => tracking.isAlertOn)}
      onChange={(isAlertOn) => useTracking.setState({ isAlertOn })}
    />
  );
}
