import { pointSchema } from "@sorosoro/contract";
import { z } from "zod";

export const NEAR_SHIBUYA = { lat: 35.65905, lon: 139.70028 };

export const controlsSchema = z.object({
  /** How far the dev clock is ahead of the real one. */
  clockShiftMs: z.number().catch(0),
  /** `device` hands location over to the real thing, prompts and all. */
  position: z.union([pointSchema, z.enum(["device", "neverAnswers"])]).catch(NEAR_SHIBUYA),
  access: z.enum(["unasked", "precise", "approximate", "denied", "off"]).catch("unasked"),
  /** What the rider says when the app asks for location. */
  promptAnswer: z.enum(["precise", "approximate", "denied"]).catch("precise"),
  /** On top of the device's own text size, which a browser doesn't report. */
  textScale: z.number().catch(1),
  offline: z.boolean().catch(false),
  server: z.enum(["real", "slow", "failing", "noCoverage", "train"]).catch("real"),
  /** Which system the Lock Screen stand-in imitates. A browser and Expo Go have none to give. */
  lockScreen: z.enum(["none", "ios", "android"]).catch("none"),
  lockScreenAccess: z.enum(["allowed", "inexactAlarms", "refused"]).catch("allowed"),
  /** Tests and screenshots hide the tab that opens these controls. */
  tabHidden: z.boolean().catch(false),
});
export type Controls = z.infer<typeof controlsSchema>;
