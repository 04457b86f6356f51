import { japanClock } from "@sorosoro/contract";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button/Button";
import { Section } from "@/components/ui/section/Section";
import { TextField } from "@/components/ui/text-field/TextField";
import { useNow } from "@/hooks/useNow";
import { clockStore } from "@/store/clockStore";
import { useControls } from "../controls";

function shiftClock(shiftMs: number): void {
  useControls.setState({ clockShiftMs: shiftMs });
  // The app would learn this from the next reply, but a countdown on screen should jump now.
  clockStore.setState({ offsetMs: shiftMs });
}

export function ClockControl(): ReactNode {
  const now = useNow(1000);
  const [error, setError] = useState<string>();

  function set(text: string): void {
    const [date, time = ""] = text.trim().split(/[ T]+/);
    const instant = Date.parse(`${date}T${time.padStart(5, "0")}+09:00`);
    setError(Number.isNaN(instant) ? "Write it as 2026-12-03 08:00." : undefined);
    if (!Number.isNaN(instant)) shiftClock(instant - Date.now());
  }

  return (
    <Section
      title={`Clock: ${japanClock(now).format("ddd YYYY-MM-DD HH:mm:ss")}`}
      action={<Button variant="plain" label="Real time" onPress={() => shiftClock(0)} />}
    >
      <TextField
        label="Set Japan time, for the app and the server"
        placeholder="2026-12-03 08:00"
        error={error}
        onSubmitEditing={({ nativeEvent }) => set(nativeEvent.text)}
      />
    </Section>
  );
}
