import type { Landmark } from "../../places/indexLandmarks";
import type { Tags } from "../osm/osmBlock";

type Category = Landmark["category"];

/** The first line that fits decides. */
const CATEGORIES: [category: Category, key: string, values: RegExp][] = [
  ["hospital", "amenity", /^(hospital|clinic|doctors)$/],
  ["hospital", "healthcare", /^(hospital|clinic|doctor)$/],
  ["school", "amenity", /^(school|university|college|kindergarten)$/],
  ["townHall", "amenity", /^townhall$/],
  ["airport", "aeroway", /^(aerodrome|terminal)$/],
  ["shop", "shop", /^(?!(no|vacant)$)./],
  ["shop", "amenity", /^(marketplace|pharmacy)$/],
  ["shop", "landuse", /^retail$/],
  ["sight", "tourism", /^(attraction|museum|gallery|zoo|aquarium|theme_park|viewpoint)$/],
  ["sight", "historic", /^(castle|ruins|archaeological_site|monument|building|tomb)$/],
  ["sight", "amenity", /^(place_of_worship|public_bath)$/],
  ["sight", "leisure", /^(park|garden)$/],
  ["other", "amenity", /^(library|post_office|bank|police|courthouse|ferry_terminal|dentist)$/],
  ["other", "amenity", /^(community_centre|social_facility|public_building|driving_school)$/],
  ["other", "amenity", /^(theatre|cinema|arts_centre|conference_centre|exhibition_centre)$/],
  ["other", "leisure", /^(stadium|sports_centre|sports_hall|water_park)$/],
  ["other", "office", /^(government|diplomatic)$/],
  ["other", "tourism", /^(hotel|hostel|guest_house|camp_site)$/],
];

/** Nothing for what isn't a place that people name as where they are going. */
export function landmarkCategory(tags: Tags): Category | undefined {
  return CATEGORIES.find(([, key, values]) => values.test(tags.get(key) ?? ""))?.[0];
}
