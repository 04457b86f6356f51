import Constants from "expo-constants";
import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Database from "lucide-react-native/icons/database";
import ExternalLink from "lucide-react-native/icons/external-link";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Section } from "@/components/ui/section/Section";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { useServices } from "@/services/services";

export function About(): ReactNode {
  const { t } = useTranslation(["settings", "legal"]);
  const { api } = useServices();
  const sourcesUrl = api.getUri({ url: "/sources", params: { language: useLanguage() } });
  return (
    <Section title={t("about.title")}>
      <ListCard>
        <ListRow
          icon={Database}
          title={t("about.sources")}
          detail={t("about.sourcesDetail")}
          hint={ExternalLink}
          onPress={() => openBrowserAsync(sourcesUrl)}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("legal:privacy.title")}
          hint={ChevronRight}
          onPress={() => router.navigate("/privacy")}
        />
        <ListRow
          icon={ScrollText}
          title={t("legal:licences.title")}
          hint={ChevronRight}
          onPress={() => router.navigate("/licences")}
        />
      </ListCard>
      <Text variant="caption" color="secondary" center>
        {t("about.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </Section>
  );
}
