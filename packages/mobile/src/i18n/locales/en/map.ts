export const map = {
  title: "Map",
  picture: "A map of the places listed below",
  wholeWay: "Whole way",
  nearStart: "Near the start",
  north: "N",
  board: "Board {{line}} at {{time}}",
  alight: "Get off at {{time}}",
  nearbyStops: "Nearby stops",
  streetCredit: "Walking paths © OpenStreetMap contributors",
} as const;
