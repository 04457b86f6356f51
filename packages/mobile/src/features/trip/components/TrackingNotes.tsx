import { MINUTE_MS } from "@sorosoro/contract";
import BellOff from "lucide-react-native/icons/bell-off";
import Lock from "lucide-react-native/icons/lock";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StaleLiveNote } from "@/components/journey/StaleLiveNote";
import { Note } from "@/components/ui/note/Note";
import { dayAndTime } from "@/i18n/formatTime";
import { useServices } from "@/services/services";
import { deviceTime } from "@/store/clockStore";
import type { ActiveTrip } from "../lib/activeTrip";
import { useLockScreenOutcome } from "../store/lockScreenStore";

/** Whatever the rider might count on and shouldn't: the Lock Screen, the alert, old live times. */
export function TrackingNotes({ trip }: { trip: ActiveTrip }): ReactNode {
  const { state, isBusLost, now, option, checkedAt } = trip;
  const isCounting = (state === "pending" || state === "leaveNow") && !isBusLost;
  return (
    <>
      {isCounting && <SystemNotes trip={trip} />}
      <StaleLiveNote option={option} checkedAt={checkedAt} now={now} />
    </>
  );
}

function SystemNotes({ trip: { now, setOff, language } }: { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation("trip");
  const { tripDisplay, setOffAlert } = useServices();
  const { display, alert } = useLockScreenOutcome();
  const isAlertInDoubt = now < setOff && alert && alert !== "onTime" && alert !== "unsupported";

  function settingsOf(service: {
    openSettings(): Promise<void>;
  }): ComponentProps<typeof Note>["action"] {
    return { label: t("settings"), onPress: () => void service.openSettings() };
  }

  function displayWords(): string | undefined {
    if (!display || display.status === "shown") return undefined;
    if (display.status !== "tooEarly") return t(`display.${display.status}`);
    const from = Math.ceil((now + display.from - deviceTime(now)) / MINUTE_MS) * MINUTE_MS;
    return t("display.tooEarly", { time: dayAndTime(from, now, language) });
  }

  const text = displayWords();
  const action = display?.status === "refused" ? settingsOf(tripDisplay) : undefined;
  if (action && isAlertInDoubt && alert === "refused") {
    return <Note announce icon={Lock} text={t("display.refusedWithAlert")} action={action} />;
  }
  return (
    <>
      {text && <Note announce icon={Lock} text={text} action={action} />}
      {isAlertInDoubt && (
        <Note
          announce
          icon={BellOff}
          text={t(`alert.${alert}`)}
          action={alert === "failed" ? undefined : settingsOf(setOffAlert)}
        />
      )}
    </>
  );
}
