export const trip = {
  title: "案内中のルート",
  track: "ロック画面に表示",
  replaces: "案内中のルートと置き換わります。",
  stop: "案内を終了",
  done: "完了",
  open: "案内中のルートを開きます",
  searchAgain: "ほかの行き方を探す",
  settings: "設定",

  setOffIn: "出発まで{{duration}}",
  setOffAt: "{{time}}に出発",
  setOffNow: "そろそろ出発",
  leaveNow: "今すぐ出発",
  departed: "発車済み",
  arrive: "目的地 {{time}}着",
  underAMinute: "1分未満",
  leaveBy: "出発期限 {{time}}",
  busIn: "発車まで{{duration}}",
  rideAt: "{{line}} {{time}}発",
  rideExpected: "{{line}} {{time}}発の見込み",
  boardAt: "{{stop}}から乗車",
  getOff: "{{stop}}で下車",
  dueAt: "{{time}}着",
  mayCatchUp: "早まることがあります",
  walkOn: "目的地まで徒歩",
  over: "案内を終了しました",
  staleLive: "運行情報は{{time}}時点のものです。その後変わっている可能性があります。",

  disruption: {
    cancelled: {
      title: "{{line}}は運休です",
      body: "{{stop}} {{time}}発の便は運行されません。",
    },
    stop_skipped: {
      title: "{{line}}は停車しません",
      body: "{{time}}発の便は、{{stop}}か{{to}}を通過します。",
    },
    change_at_risk: {
      title: "乗り換えできないおそれ",
      body: "運行状況により、{{stop}} {{time}}発の{{line}}に乗り換える時間が足りません。",
    },
    unknown: {
      title: "時刻表が変わりました",
      body: "{{stop}} {{time}}発の{{line}}は、最新の時刻表にありません。",
    },
  },

  display: {
    refused: "端末の設定により、ロック画面に表示できません。",
    refusedWithAlert: "端末の設定により、ロック画面の表示と出発のお知らせを使えません。",
    tooEarly: "ロック画面にはまだ表示できません。{{time}}以降にアプリを開くと表示されます。",
    noLockScreen: "ここではロック画面を使えないため、カウントダウンはアプリ内に表示します。",
    failed: "ロック画面に表示できませんでした。カウントダウンはアプリ内で続きます。",
  },

  card: {
    setOff: "{{time}}に出発",
    japanTime: "日本時間{{time}}",
    leaveBy: "出発期限",
    scheduled: "発車予定",
    expected: "発車見込み",
    wait: "準備",
    timer: "発車まで",
    spoken: "{{setOff}}に出発、遅くとも{{leaveBy}}までに出てください",
  },

  alert: {
    setting: "出発のお知らせ",
    settingDetail: "案内中のバスに合わせて、出発する時刻に1回だけ通知します。",
    body: "出発期限は{{time}}です",
    refused: "通知がオフのため、出発のお知らせは届きません。",
    failed: "出発のお知らせを設定できませんでした。",
    mayBeLate:
      "出発のお知らせが遅れることがあります。「アラームとリマインダー」を許可すると時間どおりに届きます。",
  },
  scheduledSentence: "{{line}}は{{stop}}を{{time}}に発車する予定です。",
  expectedSentence: "{{line}}は{{stop}}を{{time}}に発車する見込みです。",
};
