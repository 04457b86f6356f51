import History from "lucide-react-native/icons/history";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/button/Button";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Text } from "@/components/ui/text/Text";
import { clearHistory, useHistory } from "@/store/historyStore";
import { resetSearch } from "@/store/searchStore";

export function ClearHistoryRow(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const count = useHistory(({ searches }) => searches.length);
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  function clear(): void {
    clearHistory();
    // The form on the home screen would still show the last search.
    resetSearch();
    close();
    AccessibilityInfo.announceForAccessibility(t("history.cleared"));
  }

  return (
    <>
      <ListRow
        icon={History}
        title={t("history.clear")}
        detail={count > 0 ? t("history.count", { count }) : t("history.none")}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet title={t("history.question")} onClose={close}>
          <Text color="secondary">{t("history.consequence")}</Text>
          <Button variant="danger" label={t("history.clear")} onPress={clear} />
          <Button variant="secondary" label={t("common:cancel")} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
