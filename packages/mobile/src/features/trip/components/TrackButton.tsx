import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Text } from "@/components/ui/text/Text";
import type { ChosenOption } from "../lib/trackedTrip";
import { trackTrip, useTracking } from "../store/tripStore";

export function TrackButton(chosen: ChosenOption): ReactNode {
  const { t } = useTranslation("trip");
  const replacesAnother = useTracking(
    ({ trip }) => trip !== null && trip.option.id !== chosen.option.id,
  );

  function track(): void {
    trackTrip(chosen);
    router.dismissTo("/");
  }

  return (
    <>
      {replacesAnother && (
        <Text variant="caption" color="secondary" center>
          {t("replaces")}
        </Text>
      )}
      <Button icon={Lock} label={t("track")} onPress={track} />
    </>
  );
}
