import type { Translation } from "../../translation";
import type { en } from "../en";
import { common } from "./common";
import { home } from "./home";
import { leg } from "./leg";
import { legal } from "./legal";
import { map } from "./map";
import { placeSearch } from "./placeSearch";
import { results } from "./results";
import { routeDetail } from "./routeDetail";
import { savedPlaces } from "./savedPlaces";
import { searchTime } from "./searchTime";
import { settings } from "./settings";
import { stopTimetable } from "./stopTimetable";
import { trip } from "./trip";

export const vi: Translation<typeof en> = {
  common,
  home,
  leg,
  legal,
  map,
  placeSearch,
  results,
  routeDetail,
  savedPlaces,
  searchTime,
  settings,
  stopTimetable,
  trip,
};
