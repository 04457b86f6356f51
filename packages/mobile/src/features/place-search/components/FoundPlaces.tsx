import CloudAlert from "lucide-react-native/icons/cloud-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isOffline } from "@/api/client";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePlaces } from "../api/usePlaces";
import { type PlaceActions, PlaceChoices } from "./PlaceChoices";

export function FoundPlaces({ query, ...actions }: PlaceActions & { query: string }): ReactNode {
  const { t } = useTranslation(["placeSearch", "common"]);
  const { data: places, error, isPlaceholderData, refetch } = usePlaces(query);
  const count = isPlaceholderData ? 0 : (places?.length ?? 0);
  useAnnouncement(count > 0 ? t("found", { count }) : undefined);

  if (places?.length) return <PlaceChoices testID="found-place" places={places} {...actions} />;
  if (error) {
    const offline = isOffline(error);
    return (
      <Notice
        announce
        tone="tight"
        icon={offline ? WifiOff : CloudAlert}
        title={t(offline ? "common:offline" : "common:searchFailed")}
      >
        <Button label={t("common:retry")} onPress={() => refetch()} />
      </Notice>
    );
  }
  if (!places || isPlaceholderData) return <Spinner label={t("searching")} />;
  return <Notice announce icon={SearchX} title={t("none.title")} body={t("none.hint")} />;
}
