export const trip = {
  title: "Tracked trip",
  track: "Track on Lock Screen",
  replaces: "This replaces the trip you’re tracking now.",
  stop: "Stop tracking",
  done: "Done",
  open: "Opens the tracked trip",
  searchAgain: "Find another way",
  settings: "Settings",

  setOffIn: "Set off in {{duration}}",
  setOffAt: "Set off at {{time}}",
  setOffNow: "Time to set off",
  leaveNow: "Leave now",
  departed: "Departed",
  arrive: "Arrive {{time}}",
  underAMinute: "under a minute",
  leaveBy: "Leave by {{time}}",
  busIn: "Bus in {{duration}}",
  rideAt: "{{line}} at {{time}}",
  rideExpected: "{{line}} expected {{time}}",
  boardAt: "Board at {{stop}}",
  getOff: "Get off at {{stop}}",
  dueAt: "Due there {{time}}",
  mayCatchUp: "It may come sooner",
  walkOn: "Walk the rest of the way",
  over: "Tracking has ended",
  staleLive: "Live times are as of {{time}}, and may have changed.",

  disruption: {
    cancelled: {
      title: "{{line}} is cancelled",
      body: "The {{time}} from {{stop}} won’t run.",
    },
    stop_skipped: {
      title: "{{line}} skips your stop",
      body: "The {{time}} won’t take you from {{stop}} to {{to}}.",
    },
    change_at_risk: {
      title: "You may miss your change",
      body: "Live times leave too little time for {{line}} at {{time}} from {{stop}}.",
    },
    unknown: {
      title: "The timetable has changed",
      body: "{{line}} at {{time}} from {{stop}} is no longer listed.",
    },
  },

  display: {
    refused: "Your settings block the Lock Screen countdown.",
    refusedWithAlert: "Your settings block the Lock Screen countdown and the set-off alert.",
    tooEarly:
      "It’s too early for the Lock Screen. Open Sorosoro after {{time}} and it will appear there.",
    noLockScreen: "There’s no Lock Screen here, so the countdown stays in the app.",
    failed: "This couldn’t be put on the Lock Screen. The countdown goes on here.",
  },

  card: {
    setOff: "Set off {{time}}",
    japanTime: "{{time}} JST",
    leaveBy: "Leave by",
    scheduled: "Bus scheduled",
    expected: "Bus expected",
    wait: "Wait",
    timer: "Bus leaves in",
    spoken: "Set off at {{setOff}}, and leave by {{leaveBy}} at the latest",
  },

  alert: {
    setting: "Set-off alert",
    settingDetail: "One notification when it’s time to set off for a tracked bus.",
    body: "Leave by {{time}} at the latest",
    refused: "Your settings block the set-off alert.",
    failed: "The set-off alert couldn’t be set.",
    mayBeLate: "The set-off alert may come late. Allow “Alarms & reminders” to get it on time.",
  },
  scheduledSentence: "{{line}} is scheduled to leave {{stop}} at {{time}}.",
  expectedSentence: "{{line}} is expected to leave {{stop}} at {{time}}.",
} as const;
