import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoicePill } from "@/components/ui/choice-pill/ChoicePill";
import { clockTime } from "@/i18n/formatTime";
import { LAST_BUS, LEAVE_NOW, type SearchTime } from "@/lib/journey/searchTime";
import { SearchTimeSheet } from "./SearchTimeSheet";

interface Props {
  time: SearchTime;
  onChange: (time: SearchTime) => void;
}

export function SearchTimeBar({ time, onChange }: Props): ReactNode {
  const { t } = useTranslation("searchTime");
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosen: SearchTime): void {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("title")} style={styles.bar}>
        <ChoicePill
          isSelected={time.kind === "now"}
          label={t("now")}
          onPress={() => choose(LEAVE_NOW)}
        />
        <ChoicePill
          isSelected={"at" in time}
          label={
            "at" in time ? t(`chosen.${time.kind}`, { time: clockTime(time.at) }) : t("choose")
          }
          onPress={() => setChoosing(true)}
        />
        <ChoicePill
          isSelected={time.kind === "lastBus"}
          label={t("lastBus")}
          onPress={() => choose(LAST_BUS)}
        />
      </View>
      {isChoosing && (
        <SearchTimeSheet time={time} onChoose={choose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
