import { MINUTE_MS } from "@sorosoro/contract";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { JapanTimeNote } from "@/components/time/JapanTimeNote";
import { Button } from "@/components/ui/button/Button";
import { Choice } from "@/components/ui/choice/Choice";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { type SearchTime, wholeMinute } from "@/lib/journey/searchTime";
import { useServices } from "@/services/services";
import { now } from "@/store/clockStore";

const KINDS = ["leaveAt", "arriveBy"] as const;

/** Nobody can arrive by now, so that picker starts an hour on. */
const HEAD_START_MS = { leaveAt: 0, arriveBy: 60 * MINUTE_MS };

interface Props {
  time: SearchTime;
  onChoose: (time: SearchTime) => void;
  onClose: () => void;
}

export function SearchTimeSheet({ time, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation("searchTime");
  const { TimePicker } = useServices();
  const [openedAt] = useState(now);
  const [kind, setKind] = useState("at" in time ? time.kind : KINDS[0]);
  const [picked, setPicked] = useState("at" in time ? time.at : undefined);
  const at = wholeMinute(picked ?? openedAt + HEAD_START_MS[kind]);

  return (
    <Sheet title={t("title")} onClose={onClose}>
      <Choice
        label={t("title")}
        options={KINDS.map((value) => ({ value, label: t(value) }))}
        value={kind}
        onChange={setKind}
      />
      <TimePicker value={at} onChange={setPicked} />
      <JapanTimeNote />
      <Button icon={Search} label={t("search")} onPress={() => onChoose({ kind, at })} />
    </Sheet>
  );
}
