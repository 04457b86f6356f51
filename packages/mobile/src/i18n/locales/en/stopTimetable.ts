export const stopTimetable = {
  title: "Timetable",
  loading: "Loading the timetable…",
  failed: "Couldn’t load the timetable",
  onlyMyWay: "Only those that stop at {{stop}}",
  next: "Next",
  own: "Yours",
  elsewhere: "Doesn’t stop at {{stop}}",
  afterMidnight: "After midnight",
} as const;
