import { languageSchema, MARGIN_MIN, WALK_SPEEDS_MPM } from "@sorosoro/contract";
import { z } from "zod";
import { storedState } from "./storedState";

const settingsSchema = z.object({
  walkSpeedMpm: z.enum(WALK_SPEEDS_MPM).catch(WALK_SPEEDS_MPM.normal),
  marginMin: z.int().min(MARGIN_MIN.min).max(MARGIN_MIN.max).catch(MARGIN_MIN.default),
  language: z.enum(["system", ...languageSchema.options]).catch("system"),
  showTight: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const useSettings = storedState<Settings>({
  name: "settings",
  version: 1,
  schema: settingsSchema,
  initial: settingsSchema.parse({}),
});

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change);
}
