import { MINUTE_MS } from "@sorosoro/contract";
import BellOff from "lucide-react-native/icons/bell-off";
import History from "lucide-react-native/icons/history";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note/Note";
import { clockTime, dayAndTime } from "@/i18n/formatTime";
import { useServices } from "@/services/services";
import { deviceTime } from "@/store/clockStore";
import type { ActiveTrip } from "../lib/activeTrip";
import { useLockScreenOutcome } from "../store/lockScreenStore";

/** The server, too, stops trusting live times at this age. */
const LIVE_FOR_MS = 3 * MINUTE_MS;

/** Whatever the rider might count on and shouldn't: the Lock Screen, the alert, old live times. */
export function TrackingNotes({ trip }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation("trip");
  const { state, isBusLost, now, setOff, option, checkedAt } = trip;
  const isCounting = (state === "pending" || state === "leaveNow") && !isBusLost;
  const isLiveStale = option.legs.some(({ live }) => live) && now - checkedAt > LIVE_FOR_MS;
  return (
    <>
      {isCounting && <DisplayNote trip={trip} />}
      {isCounting && now < setOff && <AlertNote />}
      {isLiveStale && <Note icon={History} text={t("staleLive", { time: clockTime(checkedAt) })} />}
    </>
  );
}

function DisplayNote({ trip: { now, language } }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation("trip");
  const { tripDisplay } = useServices();
  const { display } = useLockScreenOutcome();
  if (!display || display.status === "shown") return null;

  if (display.status === "tooEarly") {
    const from = now + display.from - deviceTime(now);
    const time = dayAndTime(Math.ceil(from / MINUTE_MS) * MINUTE_MS, now, language);
    return <Note announce icon={Lock} text={t("display.tooEarly", { time })} />;
  }
  const settings = { label: t("settings"), onPress: () => void tripDisplay.openSettings() };
  return (
    <Note
      announce
      icon={Lock}
      text={t(`display.${display.status}`)}
      action={display.status === "refused" ? settings : undefined}
    />
  );
}

function AlertNote(): ReactNode {
  const { t } = useTranslation("trip");
  const { setOffAlert } = useServices();
  const { alert } = useLockScreenOutcome();
  if (!alert || alert === "onTime" || alert === "unsupported") return null;

  const settings = { label: t("settings"), onPress: () => void setOffAlert.openSettings() };
  return (
    <Note
      announce
      icon={BellOff}
      text={t(`alert.${alert}`)}
      action={alert === "failed" ? undefined : settings}
    />
  );
}
