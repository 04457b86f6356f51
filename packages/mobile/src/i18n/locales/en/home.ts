export const home = {
  origin: "From",
  destination: "To",
  swap: "Swap starting point and destination",
  search: "Search",
  edit: "Edit",
  editSavedPlaces: "Edit saved places",
  recent: "Recent searches",
  searchesHint: "Finds the next buses",
  empty: {
    title: "Where are you going?",
    hint: "Type a station or address, and see which buses you can reach without rushing.",
  },
} as const;
