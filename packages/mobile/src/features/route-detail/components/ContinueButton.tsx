import type { Place, Point } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkButton } from "@/components/journey/LinkButton";
import { useLanguage } from "@/i18n/i18n";
import { stationWords } from "@/lib/journey/legWords";
import { openInMapApp } from "@/services/handoff/openInMapApp";

interface Props {
  station: Place;
  destination: Point;
}

/** Hands off the part of a journey that has no open timetable. */
export function ContinueButton({ station, destination }: Props): ReactNode {
  const { t } = useTranslation("routeDetail");
  const name = stationWords(station, useLanguage());
  return (
    <LinkButton
      variant="secondary"
      label={t("continueFrom", { station: name.text })}
      aria-label={t("continueFrom", { station: name.spoken })}
      open={() => openInMapApp(station, destination)}
    />
  );
}
