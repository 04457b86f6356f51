import { type Instant, MINUTE_MS, type RouteOption } from "@sorosoro/contract";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note/Note";
import { clockTime } from "@/i18n/formatTime";

/** As long as the server itself trusts live times. */
const LIVE_FOR_MS = 3 * MINUTE_MS;

interface Props {
  option: RouteOption;
  /** When the server last spoke of this option. */
  checkedAt: Instant;
  now: Instant;
}

export function StaleLiveNote({ option, checkedAt, now }: Props): ReactNode {
  const { t } = useTranslation("trip");
  const isStale = option.legs.some(({ live }) => live) && now - checkedAt > LIVE_FOR_MS;
  return isStale && <Note icon={History} text={t("staleLive", { time: clockTime(checkedAt) })} />;
}
