export const placeSearch = {
  origin: { name: "Starting point", question: "Where from?" },
  destination: { name: "Destination", question: "Where to?" },
  field: "Station, bus stop or address",
  clear: "Clear",
  hint: "Type in English, romaji or Japanese, or paste an address.",
  tooShort: "Type at least {{min}} characters.",
  tooLong: "That’s too long. Use {{max}} characters or fewer.",
  recent: "Recent places",
  searching: "Searching places…",
  found_one: "{{count}} place found",
  found_other: "{{count}} places found",
  none: {
    title: "No places found",
    hint: "Check the spelling, or try a nearby station or the town’s name.",
  },
} as const;
