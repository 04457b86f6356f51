import ExternalLink from "lucide-react-native/icons/external-link";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { useLocationAccess } from "@/hooks/useLocationAccess";
import { CURRENT_LOCATION } from "@/lib/endpoint";
import type { PlaceActions } from "./PlaceChoices";

/** "Current location", or why it can't be had and the way to change that. */
export function CurrentLocationChoice({ onPick }: Pick<PlaceActions, "onPick">): ReactNode {
  const { t } = useTranslation();
  const { access, request, openSettings } = useLocationAccess();

  async function pick(): Promise<void> {
    if (await request()) onPick(CURRENT_LOCATION);
  }

  return (
    <ListCard>
      {access === "denied" || access === "off" ? (
        <ListRow
          icon={LocateOff}
          title={t(`location.${access}.title`)}
          detail={t(`location.${access}.body`)}
          hint={ExternalLink}
          accessibilityHint={t("openSettings")}
          onPress={openSettings}
        />
      ) : (
        <ListRow icon={LocateFixed} title={t("currentLocation")} onPress={pick} />
      )}
    </ListCard>
  );
}
