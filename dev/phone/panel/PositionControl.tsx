import { pointSchema } from "@sorosoro/contract";
import { type ReactNode, useState } from "react";
import { Choice } from "@/components/ui/choice/Choice";
import { Section } from "@/components/ui/section/Section";
import { TextField } from "@/components/ui/text-field/TextField";
import { useControls } from "../controls";
import { type Controls, NEAR_SHIBUYA } from "../controlsSchema";

const PRESETS: Record<string, Controls["position"]> = {
  Shibuya: NEAR_SHIBUYA,
  Kumamoto: { lat: 32.8007, lon: 130.7044 },
  "Never answers": "neverAnswers",
  "This device": "device",
};

export function PositionControl(): ReactNode {
  const position = JSON.stringify(useControls((controls) => controls.position));
  const [error, setError] = useState<string>();
  const names = Object.keys(PRESETS);

  function set(text: string): void {
    const [lat, lon] = text
      .trim()
      .split(/[,\s]+/)
      .map(Number);
    const point = pointSchema.safeParse({ lat, lon }).data;
    setError(point ? undefined : "Write it as 35.65905, 139.70028.");
    if (point) useControls.setState({ position: point });
  }

  return (
    <Section title="Position">
      <Choice
        label="Position"
        columns={2}
        options={names.map((name) => ({ value: name, label: name }))}
        value={names.find((name) => JSON.stringify(PRESETS[name]) === position) ?? ""}
        onChange={(name) => useControls.setState({ position: PRESETS[name] })}
      />
      <TextField
        label="Or latitude, longitude"
        placeholder="35.65905, 139.70028"
        error={error}
        onSubmitEditing={({ nativeEvent }) => set(nativeEvent.text)}
      />
    </Section>
  );
}
