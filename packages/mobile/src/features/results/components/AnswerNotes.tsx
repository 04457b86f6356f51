import ClockAlert from "lucide-react-native/icons/clock-alert";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Footprints from "lucide-react-native/icons/footprints";
import Locate from "lucide-react-native/icons/locate";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isOffline } from "@/api/client";
import { JapanTimeNote } from "@/components/time/JapanTimeNote";
import { Note } from "@/components/ui/note/Note";
import { useDoorName } from "@/hooks/useDoorName";
import { useEndpointName } from "@/hooks/useEndpointName";
import { clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { wholeWalkWords } from "@/lib/journey/legWords";
import type { Answer, Search } from "@/lib/journey/search";
import { NoPositionError } from "@/lib/locate";

interface Props {
  search: Search;
  answer: Answer;
  /** Why the latest attempt to renew this answer failed. */
  error: Error | null;
  onRetry: () => void;
}

/** What a rider should know before trusting the list. */
export function AnswerNotes({ search, answer, error, onRetry }: Props): ReactNode {
  const { t } = useTranslation(["results", "common"]);
  const language = useLanguage();
  const endpointName = useEndpointName();
  const destination = useDoorName(search.destination);
  const { walk, options } = answer.reply;

  const failure =
    error instanceof NoPositionError
      ? t(`common:location.${error.problem}.title`)
      : t(isOffline(error) ? "common:offline" : "common:searchFailed");

  return (
    <>
      {error && (
        <Note
          announce
          icon={CloudAlert}
          tone="tight"
          text={t("notUpdated", { failure, time: clockTime(answer.searchedAt) })}
          action={{ label: t("common:retry"), onPress: onRetry }}
        />
      )}
      {answer.isApproximate && (
        <Note icon={Locate} tone="tight" text={t("common:location.approximate")} />
      )}
      <JapanTimeNote />
      {search.onward && (
        <Note
          icon={TrainFront}
          tone="primary"
          text={t("onTheWay", {
            station: destination.text,
            destination: endpointName(search.onward.destination).text,
          })}
        />
      )}
      {search.onward && search.time.kind === "arriveBy" && (
        <Note icon={ClockAlert} tone="tight" text={t("allowForTrain")} />
      )}
      {walk && options.length > 0 && (
        <Note icon={Footprints} tone="primary" text={wholeWalkWords(walk, language)} />
      )}
    </>
  );
}
