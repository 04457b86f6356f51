import type { Instant } from "@sorosoro/contract";
import type { ComponentType } from "react";

export interface TimePickerProps {
  value: Instant;
  onChange: (value: Instant) => void;
}

/** Picks a date and a time as clocks in Japan show them, whatever the device's zone. */
export type TimePicker = ComponentType<TimePickerProps>;
