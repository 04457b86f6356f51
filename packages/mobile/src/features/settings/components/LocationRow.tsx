import ExternalLink from "lucide-react-native/icons/external-link";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { useLocationAccess } from "@/hooks/useLocationAccess";

export function LocationRow(): ReactNode {
  const { t } = useTranslation(["settings", "common"]);
  const { access, openSettings } = useLocationAccess();
  return (
    <ListRow
      icon={LocateFixed}
      title={t("location.title")}
      detail={access && t(`location.${access}`)}
      hint={ExternalLink}
      accessibilityHint={t("common:openSettings")}
      onPress={openSettings}
    />
  );
}
