import type { ShownName } from "@/lib/shownName";
import type { Search } from "../lib/search";
import { useDoorName } from "./useDoorName";

export function useDestinationName({ destination }: Search): ShownName {
  return useDoorName(destination);
}
