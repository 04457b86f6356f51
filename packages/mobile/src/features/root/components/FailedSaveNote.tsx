import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button/IconButton";
import { Note } from "@/components/ui/note/Note";
import { useFailedSaves } from "@/store/storedState";
import { themedStyles } from "@/theme/themedStyles";
import { SPACE } from "@/theme/tokens";

/** Sits under every screen when a change has not reached the device's storage. */
export function FailedSaveNote(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const retries = Object.values(useFailedSaves()).filter((retry) => retry !== undefined);
  if (retries.length === 0) return null;
  return (
    <SafeAreaView edges={["bottom", "left", "right"]} style={styles.strip}>
      <ScrollView>
        <Note
          announce
          tone="danger"
          icon={TriangleAlert}
          text={t("saveFailed")}
          action={{ label: t("retry"), onPress: () => retries.forEach((retry) => void retry()) }}
        />
      </ScrollView>
      <IconButton
        style={styles.close}
        icon={X}
        label={t("close")}
        onPress={() => useFailedSaves.setState({}, true)}
      />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    gap: SPACE.xs,
    maxHeight: "35%",
    padding: SPACE.sm,
    backgroundColor: colors.ground,
  },
  close: { alignSelf: "flex-start" },
}));
