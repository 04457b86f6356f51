import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card/Card";
import { Notice } from "@/components/ui/notice/Notice";
import { Screen } from "@/components/ui/screen/Screen";
import { Text } from "@/components/ui/text/Text";
import { OnThisPhone } from "@/features/settings/components/OnThisPhone";
import { SPACE } from "@/theme/tokens";

const TOPICS = ["location", "searches", "trip", "phone", "maps"] as const;

export function PrivacyView(): ReactNode {
  const { t } = useTranslation("legal");
  return (
    <Screen title={t("privacy.title")}>
      <Notice icon={ShieldCheck} title={t("privacy.promise")} body={t("privacy.summary")} />
      {TOPICS.map((topic) => (
        <Card key={topic} style={styles.topic}>
          <Text weight="bold" role="heading" aria-level={2}>
            {t(`privacy.${topic}.title`)}
          </Text>
          <Text color="secondary">{t(`privacy.${topic}.body`)}</Text>
        </Card>
      ))}
      <OnThisPhone />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACE.xs },
});
