export const searchTime = {
  title: "When to travel",
  now: "Now",
  choose: "Set time",
  lastBus: "Last bus",
  leaveAt: "Leave at",
  arriveBy: "Arrive by",
  chosen: { leaveAt: "Leave at {{time}}", arriveBy: "Arrive by {{time}}" },
  date: "Date",
  time: "Time",
  search: "Search",
} as const;
