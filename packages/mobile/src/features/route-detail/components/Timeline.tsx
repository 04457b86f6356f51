import { type Instant, japanDay, MINUTE_MS, type RouteOption } from "@sorosoro/contract";
import Footprints from "lucide-react-native/icons/footprints";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconLine } from "@/components/journey/IconLine";
import { Card } from "@/components/ui/card/Card";
import { Text } from "@/components/ui/text/Text";
import { useDoorName } from "@/hooks/useDoorName";
import { useNow } from "@/hooks/useNow";
import { calendarDate, otherDay } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import type { Endpoint } from "@/lib/endpoint";
import { joinWords, metreWords, minuteWords, rideWords } from "@/lib/journey/legWords";
import { type ShownName, shownName } from "@/lib/shownName";
import { type TimelineStep, timelineSteps, type Way } from "../lib/timelineSteps";
import { TimelineRide } from "./TimelineRide";
import { TimelineRow } from "./TimelineRow";

interface Props {
  option: RouteOption;
  origin: Endpoint;
  destination: Endpoint;
}

/** An option from door to door. It reads whole without a connection; one only adds detail. */
export function Timeline({ option, origin, destination }: Props): ReactNode {
  const language = useLanguage();
  const doors = { origin: useDoorName(origin), destination: useDoorName(destination) };
  const now = useNow(MINUTE_MS);
  const steps = timelineSteps(option);

  function nameOf({ door, names }: TimelineStep): ShownName {
    return door ? doors[door] : shownName(names, language);
  }
  function newDay(time: Instant, before: Instant): string | undefined {
    if (japanDay(time) === japanDay(before)) return undefined;
    return otherDay(time, now, language) ?? calendarDate(time, language);
  }

  return (
    <Card role="list">
      {steps.map((step, index) => (
        <TimelineRow
          key={`${option.id} ${index}`}
          time={step.time}
          day={newDay(step.time, index === 0 ? now : steps[index - 1].time)}
          name={nameOf(step)}
          bay={step.way?.kind === "ride" ? rideWords(step.way.leg, language).bay : undefined}
          rail={step.way && (step.way.kind === "ride" ? "solid" : "dotted")}
        >
          {step.way?.kind === "ride" ? (
            <TimelineRide option={option} ride={step.way.leg} isChange={step.way.isChange} />
          ) : (
            step.way && <OnFoot way={step.way} />
          )}
        </TimelineRow>
      ))}
    </Card>
  );
}

function OnFoot({ way }: { way: Exclude<Way, { kind: "ride" }> }): ReactNode {
  const { t } = useTranslation("routeDetail");
  const language = useLanguage();

  function words(voice: "text" | "spoken"): string[] {
    const wait = t("wait", { minutes: minuteWords(way.waitMin, language)[voice] });
    if (way.kind === "wait") return [t("changeHere"), wait];
    const { distanceM, minutes, isEstimated } = way;
    const parts = [
      distanceM !== undefined && metreWords(distanceM, language, isEstimated),
      minuteWords(minutes, language)[voice],
    ];
    const amount = joinWords(parts, voice === "text" ? "fact" : "phrase", language);
    return way.waitMin > 0 ? [t("walk", { amount }), wait] : [t("walk", { amount })];
  }

  return (
    <IconLine
      icon={way.kind === "walk" ? Footprints : Hourglass}
      spoken={joinWords(words("spoken"), "sentence", language)}
    >
      <Text variant="caption" color="secondary">
        {words("text").join("\n")}
      </Text>
    </IconLine>
  );
}
