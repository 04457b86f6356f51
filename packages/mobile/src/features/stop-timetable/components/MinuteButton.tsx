import { japanClock, type Language } from "@sorosoro/contract";
import { memo, type ReactNode } from "react";
import { Text } from "@/components/ui/text/Text";
import { Touchable } from "@/components/ui/touchable/Touchable";
import { i18n } from "@/i18n/i18n";
import { themedStyles } from "@/theme/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { type MarkedDeparture, spokenDeparture } from "../lib/departureWords";

interface Props extends MarkedDeparture {
  isSelected: boolean;
  language: Language;
  onSelect: (index: number) => void;
}

/** A busy pole has hundreds of these, so a tap redraws only the two that change. */
export const MinuteButton = memo(function MinuteButton({
  isSelected,
  language,
  onSelect,
  ...marked
}: Props): ReactNode {
  const styles = useStyles();
  const { index, time, goesThere } = marked.departure;
  const minute = japanClock(time).format("mm");
  const ink = goesThere ? "text" : "secondary";
  return (
    <Touchable
      aria-label={spokenDeparture(marked, language)}
      onPress={() => onSelect(index)}
      style={[styles.minute, marked.isOwn && styles.own, isSelected && styles.selected]}
    >
      <Text weight={goesThere ? "bold" : "regular"} color={isSelected ? "onPrimary" : ink}>
        {goesThere ? minute : `(${minute})`}
        {marked.isOwn && <Text variant="caption">{` ${i18n.t("stopTimetable:own")}`}</Text>}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  minute: {
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.card,
  },
  own: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
