import type { Place, Point } from "@sorosoro/contract";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Section } from "@/components/ui/section/Section";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { joinWords, stationWords } from "@/lib/journey/legWords";
import type { Search } from "@/lib/journey/search";
import { shownName } from "@/lib/shownName";
import { showBusesToStation } from "@/store/journeyStore";

interface Props {
  stations: readonly Place[];
  search: Search;
  destinationPoint: Point;
}

/** The stations that a nearby bus does reach. A tap lists the buses to one. */
export function StationChoices({ stations, search, destinationPoint }: Props): ReactNode {
  const { t } = useTranslation("results", { keyPrefix: "empty" });
  const language = useLanguage();

  function searchTo(station: Place): void {
    const onward = { destination: search.destination, point: destinationPoint };
    showBusesToStation({ ...search, destination: station, onward });
  }

  return (
    <Section title={t("stations")}>
      <Text variant="caption" color="secondary">
        {t("stationsBody")}
      </Text>
      <ListCard>
        {stations.map((station) => {
          const name = stationWords(station, language);
          const municipality = shownName(station.municipality, language);
          return (
            <ListRow
              key={station.id}
              icon={TrainFront}
              title={name.text}
              detail={joinWords([name.japanese, municipality.text], "fact", language) || undefined}
              hint={ChevronRight}
              aria-label={joinWords([name.spoken, municipality.spoken], "phrase", language)}
              onPress={() => searchTo(station)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
