import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { Screen } from "@/components/ui/screen/Screen";
import { resetSearch } from "@/store/searchStore";

export function CrashView({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  function restart(): void {
    // With no search to show, a results screen leads home and can't fail in the same way again.
    resetSearch();
    void retry();
  }

  return (
    <Screen home title={t("appName")}>
      <Notice
        announce
        tone="tight"
        icon={TriangleAlert}
        title={t("crash.title")}
        body={t("crash.body")}
      >
        <Button label={t("crash.restart")} onPress={restart} />
      </Notice>
    </Screen>
  );
}
