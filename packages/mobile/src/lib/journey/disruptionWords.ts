import type { Language } from "@sorosoro/contract";
import { clockTime } from "@/i18n/formatTime";
import { i18n } from "@/i18n/i18n";
import type { Disruption } from "./disruption";
import { rideNames, type Script } from "./rideNames";

export function disruptionWords(
  { kind, ride }: Disruption,
  language: Language,
  script: Script = "text",
): { title: string; body: string } {
  const t = i18n.getFixedT(language, "trip");
  const values = { ...rideNames(ride, language, script), time: clockTime(ride.depart) };
  return {
    title: t(`disruption.${kind}.title`, values),
    body: t(`disruption.${kind}.body`, values),
  };
}
