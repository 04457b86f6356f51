import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { calendarDate, clockTime } from "@/i18n/formatTime";
import { useLanguage } from "@/i18n/i18n";
import { useTheme } from "@/theme/ThemeProvider";
import type { TimePickerProps } from "./timePicker";

/** iOS's wheels, in place. Android has only dialogs, one for the date and one for the time. */
export function DeviceTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation("searchTime");
  const language = useLanguage();
  const { scheme } = useTheme();
  const picker = {
    value: new Date(value),
    timeZoneName: "Asia/Tokyo",
    onValueChange: (_event: unknown, date: Date): void => onChange(date.getTime()),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="spinner"
        locale={language}
        themeVariant={scheme}
        style={styles.wheels}
      />
    );
  }
  return (
    <View>
      <ListRow
        icon={Calendar}
        eyebrow={t("date")}
        title={calendarDate(value, language)}
        hint={ChevronRight}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "date" })}
      />
      <ListRow
        icon={Clock}
        eyebrow={t("time")}
        title={clockTime(value)}
        hint={ChevronRight}
        onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "time", is24Hour: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: "center" },
});
