import { type ReactNode, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useRideDetails } from "@/api/useRideDetails";
import { GoHome } from "@/components/navigation/GoHome";
import { Card } from "@/components/ui/card/Card";
import { ListCard } from "@/components/ui/card/ListCard";
import { ChoicePill } from "@/components/ui/choice-pill/ChoicePill";
import { Screen } from "@/components/ui/screen/Screen";
import { Section } from "@/components/ui/section/Section";
import { Text } from "@/components/ui/text/Text";
import { useDoorName } from "@/hooks/useDoorName";
import { useEndpointName } from "@/hooks/useEndpointName";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { joinWords, metreWords, rideWords } from "@/lib/journey/legWords";
import { shownName } from "@/lib/shownName";
import { useServices } from "@/services/services";
import { type Journey, useJourney } from "@/store/journeyStore";
import { useTheme } from "@/theme/ThemeProvider";
import { journeyMap, type MapStep, type MapView, mapWays } from "../lib/journeyMap";
import { MapDiagram } from "./MapDiagram";
import { MapPlace } from "./MapPlace";

const MAP_SHARE_OF_SCREEN = 0.42;

export function JourneyMapView(): ReactNode {
  const journey = useJourney((state) => state.journey);
  return journey ? <JourneyMap {...journey} /> : <GoHome />;
}

function JourneyMap({ search, answer, option }: Journey): ReactNode {
  const { t } = useTranslation("map");
  const language = useLanguage();
  const { stacked } = useTheme();
  const { StreetMap = MapDiagram } = useServices();
  const height = useWindowDimensions().height * MAP_SHARE_OF_SCREEN;
  const scroller = useRef<ScrollView>(null);
  const from = useEndpointName()(search.origin);
  const to = useDoorName(search.destination);

  const map = useMemo(() => journeyMap(answer, option), [answer, option]);
  const ways = mapWays(option?.legs ?? [], useRideDetails(option).data ?? []);
  const [view, setView] = useState(option ? map.wholeWay : map.nearStart);
  const isWholeWay = view === map.wholeWay && option !== undefined;
  const frame = isWholeWay ? [...view.frame, ...ways.flatMap(({ points }) => points)] : view.frame;
  // At the scale of a whole journey, the nearby stops are only a smudge around its start.
  const marks = isWholeWay ? map.marks.filter(({ kind }) => kind !== "nearby") : map.marks;

  function choice(other: MapView): { isSelected: boolean; onPress: () => void } {
    return {
      isSelected: other === view,
      onPress: () => {
        setView(other);
        // At large text the map scrolls away with the list.
        if (stacked) scroller.current?.scrollTo({ y: 0, animated: false });
      },
    };
  }

  function stepDetail({ action, ride }: MapStep): string {
    if (action === "alight") return t("alight", { time: clockTime(ride.arrive) });
    const { line, bay } = rideWords(ride, language);
    const board = t("board", { line: line.text, time: clockTime(ride.depart) });
    return joinWords([board, bay], "fact", language);
  }

  return (
    <Screen
      scrollRef={scroller}
      title={t("title")}
      pinned={
        <>
          <Card accessible role="img" aria-label={t("picture")} style={[styles.map, { height }]}>
            <StreetMap marks={marks} ways={ways} frame={frame} selected={view.mark} />
          </Card>
          <View role="radiogroup" aria-label={t("title")} style={styles.views}>
            <ChoicePill label={t("wholeWay")} {...choice(map.wholeWay)} />
            <ChoicePill label={t("nearStart")} {...choice(map.nearStart)} />
          </View>
        </>
      }
    >
      <ListCard>
        <MapPlace mark={map.origin.mark} name={from} {...choice(map.origin)} />
        {map.steps.map((step, index) => (
          <MapPlace
            key={index}
            mark={step.mark}
            name={shownName(step.names, language)}
            detail={stepDetail(step)}
            {...choice(step)}
          />
        ))}
        <MapPlace mark={map.destination.mark} name={to} {...choice(map.destination)} />
      </ListCard>
      {map.nearby.length > 0 && (
        <Section title={t("nearbyStops")}>
          <ListCard>
            {map.nearby.map((nearby) => {
              const { id, name, names, distanceM } = nearby.stop;
              return (
                <MapPlace
                  key={id}
                  mark={nearby.mark}
                  name={shownName(names, language, name)}
                  detail={
                    distanceM === undefined ? undefined : metreWords(distanceM, language, true)
                  }
                  {...choice(nearby)}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      {option?.legs.some(({ alongStreets }) => alongStreets) && (
        <Text variant="caption" color="secondary" center>
          {t("streetCredit")}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { maxHeight: 440, overflow: "hidden" },
  views: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
