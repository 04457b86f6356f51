import { type Alert, type Language, nameIn, type Names } from "@sorosoro/contract";
import { openBrowserAsync } from "expo-web-browser";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconLine } from "@/components/journey/IconLine";
import { LinkButton } from "@/components/journey/LinkButton";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { themedStyles } from "@/theme/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

export function RideAlert({ alert: { title, body, url } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation("routeDetail");
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.alert}>
      <IconLine icon={TriangleAlert} color="tight">
        <Text variant="caption" weight="bold" color="tight" {...published(title, language)} />
      </IconLine>
      {body && <Text variant="caption" {...published(body, language)} />}
      {url !== undefined && (
        <LinkButton
          variant="plain"
          label={t("alertDetails")}
          open={() => openBrowserAsync(url)}
          style={styles.link}
        />
      )}
    </View>
  );
}

/** Most operators write alerts in Japanese alone, which only a Japanese voice can read out. */
function published(words: Names, wanted: Language): { children: string; language: Language } {
  const children = nameIn(words, wanted);
  return { children, language: children === words.ja ? "ja" : wanted };
}

const useStyles = themedStyles((colors) => ({
  alert: {
    gap: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tightTint,
  },
  link: { alignSelf: "flex-start" },
}));
