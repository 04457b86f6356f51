import { focusManager } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Choice } from "@/components/ui/choice/Choice";
import { Section } from "@/components/ui/section/Section";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { SwitchRow } from "@/components/ui/switch-row/SwitchRow";
import { useControls } from "../controls";
import type { Controls } from "../controlsSchema";
import { LockScreenPreview } from "../lock-screen/LockScreenPreview";
import { ClockControl } from "./ClockControl";
import { PositionControl } from "./PositionControl";

type ChoiceName =
  | "access"
  | "lockScreen"
  | "lockScreenAccess"
  | "promptAnswer"
  | "server"
  | "textScale";

interface ControlProps<Name extends ChoiceName> {
  name: Name;
  title: string;
  options: [Controls[Name], string][];
}

function Control<Name extends ChoiceName>({ name, title, options }: ControlProps<Name>): ReactNode {
  return (
    <Section title={title}>
      <Choice
        label={title}
        columns={3}
        options={options.map(([value, label]) => ({ value, label }))}
        value={useControls((controls) => controls[name])}
        onChange={(value) => useControls.setState({ [name]: value })}
      />
    </Section>
  );
}

export function ControlsSheet({ onClose }: { onClose: () => void }): ReactNode {
  function close(): void {
    // As on a return from the system settings, the app reads the permission again.
    focusManager.onFocus();
    onClose();
  }

  return (
    <Sheet title="Dev controls" onClose={close}>
      <ClockControl />
      <PositionControl />
      <Control
        name="access"
        title="Location permission"
        options={[
          ["unasked", "Not asked"],
          ["precise", "Allowed"],
          ["approximate", "Approximate"],
          ["denied", "Denied"],
          ["off", "Switched off"],
        ]}
      />
      <Control
        name="promptAnswer"
        title="Answer to the prompt"
        options={[
          ["precise", "Allow"],
          ["approximate", "Approximate"],
          ["denied", "Deny"],
        ]}
      />
      <Control
        name="server"
        title="Server"
        options={[
          ["real", "Real"],
          ["slow", "25 s delay"],
          ["failing", "Failing"],
          ["noCoverage", "No coverage"],
          ["train", "Bus + train"],
        ]}
      />
      <SwitchRow
        label="Offline"
        value={useControls((controls) => controls.offline)}
        onChange={(offline) => useControls.setState({ offline })}
      />
      <Control
        name="textScale"
        title="Text size"
        options={[0.823, 1, 1.353, 1.786, 2.643, 3.571].map((scale) => [scale, `${scale}×`])}
      />
      <Control
        name="lockScreen"
        title="Lock Screen"
        options={[
          ["none", "None"],
          ["ios", "As iOS"],
          ["android", "As Android"],
        ]}
      />
      <Control
        name="lockScreenAccess"
        title="Notifications"
        options={[
          ["allowed", "Allowed"],
          ["inexactAlarms", "No exact alarms"],
          ["refused", "Refused"],
        ]}
      />
      <LockScreenPreview onTap={close} />
    </Sheet>
  );
}
