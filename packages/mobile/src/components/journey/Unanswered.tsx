import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isOffline } from "@/api/client";
import { LocationNotice } from "@/components/location/LocationNotice";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { NoPositionError } from "@/lib/locate";

interface Props {
  /** Null while the request is under way. */
  error: Error | null;
  /** For a request that is not a route search. */
  words?: { waiting: string; failed: string };
  onRetry: () => void;
}

/** Stands in for an answer that has not come: a spinner, or why not and what to do. */
export function Unanswered({ error, words, onRetry }: Props): ReactNode {
  const { t } = useTranslation(["results", "common"]);
  // At large text the screen scrolls, and a keyboard needs something in it to scroll from.
  if (!error) return <Spinner tabIndex={0} label={words?.waiting ?? t("searching")} />;
  if (error instanceof NoPositionError) {
    return <LocationNotice problem={error.problem} onRetry={onRetry} />;
  }
  const notice = isOffline(error)
    ? { icon: WifiOff, title: t("common:offline"), body: t("offlineBody") }
    : { icon: CloudAlert, title: words?.failed ?? t("common:searchFailed"), body: t("failedBody") };
  return (
    <Notice announce tone="tight" {...notice}>
      <Button label={t("common:retry")} onPress={onRetry} />
    </Notice>
  );
}
