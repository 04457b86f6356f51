import type { Point } from "@sorosoro/contract";

/** `unasked` also covers a lapsed "only this time": the system will ask when the app does. */
export type LocationAccess = "unasked" | "precise" | "approximate" | "denied" | "off";

export interface Position extends Point {
  /** The radius of uncertainty, where the device knows it. */
  accuracyM: number | null;
}

export interface Locator {
  /** Never shows a prompt. */
  access(): Promise<LocationAccess>;
  /** Asks for "while using" if the system still allows asking. */
  requestAccess(): Promise<Exclude<LocationAccess, "unasked">>;
  /** A fresh fix, never a last-known one. It may never settle. */
  position(): Promise<Position>;
  /** Opens the system settings where access can be changed. */
  openSettings(): Promise<void>;
}
