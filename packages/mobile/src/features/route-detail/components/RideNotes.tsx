import { type Leg, nameIn, type RideDetail } from "@sorosoro/contract";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import Hand from "lucide-react-native/icons/hand";
import Info from "lucide-react-native/icons/info";
import Radio from "lucide-react-native/icons/radio";
import Repeat from "lucide-react-native/icons/repeat";
import SkipForward from "lucide-react-native/icons/skip-forward";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconLine } from "@/components/journey/IconLine";
import { TwoScripts } from "@/components/journey/TwoScripts";
import { Text } from "@/components/ui/text/Text";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { minutesLate } from "@/lib/journey/rides";
import { shownName } from "@/lib/shownName";

interface Props {
  ride: Leg;
  /** Given at a change, once it is known what comes after this ride. */
  connection?: Pick<RideDetail, "next">;
}

/** The small print of one ride. */
export function RideNotes({ ride, connection }: Props): ReactNode {
  const { t } = useTranslation(["routeDetail", "leg"]);
  const language = useLanguage();
  const { live } = ride;
  const before = ride.stopBefore && ride.stopCount !== 1 && shownName(ride.stopBefore, language);
  const next = connection?.next;

  return (
    <>
      {live && minutesLate(ride) !== 0 && (
        <Line icon={Radio} color="tight">
          {t("expected", {
            time: clockTime(live.depart),
            scheduled: clockTime(live.scheduledDepart),
          })}
        </Line>
      )}
      {ride.holidayUnconfirmed && (
        <Line icon={CalendarDays} color="tight">
          {t("leg:holidayUnconfirmed")}
        </Line>
      )}
      {ride.note !== undefined && (
        <Line icon={Info} color="tight">
          {t("operatorNote", { note: ride.note })}
        </Line>
      )}
      {ride.signalDriver && <Line icon={Hand}>{t("leg:signalDriver")}</Line>}
      {ride.staysAboard && <Line icon={Repeat}>{t("staysAboard")}</Line>}
      {ride.estimatedTimes && <Line icon={Clock}>{t("estimatedTimes")}</Line>}
      {next && (
        <Line icon={SkipForward}>
          {t("ifMissed", {
            line: nameIn(next.lineNames, language),
            depart: clockTime(next.depart),
            arrive: clockTime(next.arrive),
          })}
        </Line>
      )}
      {connection && !next && (
        <Line icon={TriangleAlert} color="tight">
          {t("lastConnection")}
        </Line>
      )}
      {before && (
        <IconLine icon={Bell} spoken={t("stopBefore", { name: before.spoken })}>
          <TwoScripts
            variant="caption"
            color="secondary"
            name={{ ...before, text: t("stopBefore", { name: before.text }) }}
          />
        </IconLine>
      )}
    </>
  );
}

interface LineProps extends ComponentProps<typeof Text> {
  icon: LucideIcon;
}

function Line({ icon, color = "secondary", children }: LineProps): ReactNode {
  return (
    <IconLine icon={icon} color={color}>
      <Text variant="caption" color={color}>
        {children}
      </Text>
    </IconLine>
  );
}
