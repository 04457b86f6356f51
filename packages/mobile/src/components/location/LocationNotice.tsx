import { router } from "expo-router";
import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { isCurrentLocation } from "@/lib/endpoint";
import type { LocationProblem } from "@/lib/locate";
import { useServices } from "@/services/services";
import { useSearch } from "@/store/searchStore";

interface Props {
  problem: LocationProblem;
  onRetry: () => void;
}

/** Stands in for the results of a search that needed the rider's position and got none. */
export function LocationNotice({ problem, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { locator } = useServices();
  const end = useSearch(({ destination }) =>
    isCurrentLocation(destination) ? "destination" : "origin",
  );
  return (
    <Notice
      announce
      icon={LocateOff}
      title={t(`location.${problem}.title`)}
      body={t(`location.${problem}.body`)}
    >
      <Button
        label={t(end === "origin" ? "chooseOrigin" : "chooseDestination")}
        onPress={() =>
          router.replace({ pathname: "/place-search", params: { end, next: "results" } })
        }
      />
      <Button variant="secondary" label={t("retry")} onPress={onRetry} />
      {problem !== "noFix" && (
        <Button variant="plain" label={t("openSettings")} onPress={() => locator.openSettings()} />
      )}
    </Notice>
  );
}
