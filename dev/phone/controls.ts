import { storedState } from "@/store/storedState";
import { type Controls, controlsSchema } from "./controlsSchema";

/** What the stand-ins do. Stored, so that a reload keeps the scene. */
export const useControls = storedState<Controls>({
  name: "devControls",
  version: 1,
  schema: controlsSchema,
  initial: controlsSchema.parse({}),
});
