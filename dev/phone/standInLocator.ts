import { deviceLocator } from "@/services/location/deviceLocator";
import type { Locator } from "@/services/location/locator";
import { useControls } from "./controls";

const ACCURACY_M = { precise: 10, approximate: 3000 };

export const standInLocator: Locator = {
  async access() {
    const { position, access } = useControls.getState();
    return position === "device" ? deviceLocator.access() : access;
  },

  async requestAccess() {
    const { position, access, promptAnswer } = useControls.getState();
    if (position === "device") return deviceLocator.requestAccess();
    if (access !== "unasked") return access;
    useControls.setState({ access: promptAnswer });
    return promptAnswer;
  },

  async position() {
    const { position, access } = useControls.getState();
    if (position === "device") return deviceLocator.position();
    if (position === "neverAnswers") return new Promise<never>(() => {});
    return { ...position, accuracyM: ACCURACY_M[access === "approximate" ? access : "precise"] };
  },

  /** As if the rider went to the system settings and allowed location there. */
  async openSettings() {
    useControls.setState({ access: "precise" });
  },
};
