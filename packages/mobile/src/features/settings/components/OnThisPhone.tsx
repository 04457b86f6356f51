import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { Section } from "@/components/ui/section/Section";
import { ClearHistoryRow } from "./ClearHistoryRow";
import { LocationRow } from "./LocationRow";

export function OnThisPhone(): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Section title={t("device")}>
      <ListCard>
        <LocationRow />
        <ClearHistoryRow />
      </ListCard>
    </Section>
  );
}
