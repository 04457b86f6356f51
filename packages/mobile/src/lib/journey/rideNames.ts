import type { Language, Leg } from "@sorosoro/contract";
import { joinWords, rideWords } from "./legWords";

/** Names for the eye, or for the screen reader, which is given Japanese by its reading. */
export type Script = "text" | "spoken";

/** The names that a trip's sentences take. `stop` is where the ride is boarded, with its bay. */
export function rideNames(
  ride: Leg,
  language: Language,
  script: Script,
): Record<"line" | "stop" | "to", string> {
  const { line, from, bay, to } = rideWords(ride, language);
  return {
    line: line[script],
    stop: joinWords([from[script], bay], "phrase", language),
    to: to[script],
  };
}
