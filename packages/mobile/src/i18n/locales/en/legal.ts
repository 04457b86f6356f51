export const legal = {
  privacy: {
    title: "Privacy",
    promise: "Sorosoro never keeps where you are",
    summary: "There are no accounts, adverts, analytics or device identifiers.",
    location: {
      title: "Your location",
      body: "It is read only for a search that uses “Current location”, and never in the background. You can refuse, and choose a starting point by name.",
    },
    searches: {
      title: "What a search sends",
      body: "The starting point and the destination go to Sorosoro’s server as coordinates, without names or labels, along with the time, your walking speed, margin and language. What you type is sent to find places. All of it is encrypted on the way, used for the answer, and neither stored nor logged. To limit abuse, the server counts requests by IP address, and forgets the address within minutes.",
    },
    trip: {
      title: "The bus that you choose",
      body: "To show its stops and delays, the app tells the server which ride it is, but not where you are. That isn’t kept either. A tracked trip’s line, stop and times show on the Lock Screen, where others may see them.",
    },
    phone: {
      title: "What stays on this phone",
      body: "Saved places, your last 10 searches, your settings and the tracked trip. History says “Current location”, not where that was. You can clear it in Settings, and deleting the app removes everything.",
    },
    maps: {
      title: "Maps and links",
      body: "If you open a map that Google draws, Google learns which area it shows. “Open in map app” gives that app the starting point and the destination. Their own privacy policies then apply.",
    },
  },
  licences: {
    title: "Open-source licences",
    thanks: "Sorosoro is built with these libraries. Thank you to the people who make them.",
  },
} as const;
