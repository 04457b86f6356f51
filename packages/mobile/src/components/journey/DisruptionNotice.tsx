import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Notice } from "@/components/ui/notice/Notice";
import { useLanguage } from "@/i18n/i18n";
import { type Disruption, isLost } from "@/lib/journey/disruption";
import { disruptionWords } from "@/lib/journey/disruptionWords";

interface Props {
  disruption: Disruption;
  announce?: boolean;
  onSearchAgain: () => void;
}

export function DisruptionNotice({ disruption, announce, onSearchAgain }: Props): ReactNode {
  const { t } = useTranslation("trip");
  return (
    <Notice
      announce={announce}
      icon={TriangleAlert}
      tone={isLost(disruption.kind) ? "danger" : "tight"}
      {...disruptionWords(disruption, useLanguage())}
    >
      <Button label={t("searchAgain")} onPress={onSearchAgain} />
    </Notice>
  );
}
