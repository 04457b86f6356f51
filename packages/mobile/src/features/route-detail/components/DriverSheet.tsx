import { type Leg, nameIn } from "@sorosoro/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Spoken } from "@/components/ui/spoken/Spoken";
import { Text } from "@/components/ui/text/Text";
import { useLanguage } from "@/i18n/i18n";
import { legNames } from "@/lib/journey/legNames";
import { themedStyles } from "@/theme/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

// The driver reads these, so they are Japanese in every language.
const GETTING_OFF = "で降ります。";
const PLEASE_TELL_ME = "着いたら教えてください。";

interface Props {
  ride: Leg;
  onClose: () => void;
}

/** Where the rider gets off, large enough to read from the driver's seat. */
export function DriverSheet({ ride, onClose }: Props): ReactNode {
  const { t } = useTranslation("routeDetail", { keyPrefix: "driver" });
  const language = useLanguage();
  const styles = useStyles();
  const stop = legNames(ride).to;

  return (
    <Sheet title={t("open")} onClose={onClose}>
      <Spoken
        as={`${stop.kana ?? stop.ja}${GETTING_OFF}${PLEASE_TELL_ME}`}
        accessibilityLanguage="ja"
        style={styles.placard}
      >
        {stop.kana !== undefined && (
          <Text variant="subheading" color="secondary" center>
            {stop.kana}
          </Text>
        )}
        <Text variant="display" center>
          {stop.ja}
        </Text>
        <Text variant="title" center>
          {GETTING_OFF}
        </Text>
        <Text variant="heading" center>
          {PLEASE_TELL_ME}
        </Text>
      </Spoken>
      <Text color="secondary">{t("meaning", { stop: nameIn(stop, language) })}</Text>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  placard: {
    gap: SPACE.sm,
    paddingVertical: SPACE.xxl * 1.5,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint,
  },
}));
