import Globe from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note/Note";
import { useIsOnJapanTime } from "@/hooks/useIsOnJapanTime";

/** Shown only on a device that is set to another zone. */
export function JapanTimeNote(): ReactNode {
  const { t } = useTranslation();
  return !useIsOnJapanTime() && <Note icon={Globe} text={t("time.japanTime")} />;
}
