import { WALK_SPEEDS_MPM } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card/Card";
import { Choice } from "@/components/ui/choice/Choice";
import { Screen } from "@/components/ui/screen/Screen";
import { SetOffAlertSetting } from "@/features/trip/components/SetOffAlertSetting";
import { changeSettings, useSettings } from "@/store/settingsStore";
import { About } from "./About";
import { MarginSetting } from "./MarginSetting";
import { OnThisPhone } from "./OnThisPhone";
import { SettingCard } from "./SettingCard";

const PACES = ["slow", "normal", "fast"] as const;

// Each in its own words, so that a rider can find theirs whatever the app is showing.
const LANGUAGES = [
  { value: "ja", language: "ja", label: "日本語" },
  { value: "en", language: "en", label: "English" },
  { value: "vi", language: "vi", label: "Tiếng Việt" },
] as const;

export function SettingsView(): ReactNode {
  const { t } = useTranslation("settings");
  const settings = useSettings();

  const speeds = PACES.map((pace) => {
    const [name, metres] = [t(`speed.${pace}`), WALK_SPEEDS_MPM[pace]];
    return {
      value: metres,
      label: name,
      detail: t("speed.value", { metres }),
      spoken: t("speed.spoken", { name, metres }),
    };
  });

  return (
    <Screen title={t("title")}>
      <SettingCard title={t("speed.title")}>
        <Choice
          label={t("speed.title")}
          options={speeds}
          value={settings.walkSpeedMpm}
          onChange={(walkSpeedMpm) => changeSettings({ walkSpeedMpm })}
        />
      </SettingCard>
      <MarginSetting />
      <Card>
        <SetOffAlertSetting />
      </Card>
      <SettingCard title={t("language.title")}>
        <Choice
          label={t("language.title")}
          columns={2}
          options={[{ value: "system", label: t("language.system") }, ...LANGUAGES]}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
      </SettingCard>
      <OnThisPhone />
      <About />
    </Screen>
  );
}
