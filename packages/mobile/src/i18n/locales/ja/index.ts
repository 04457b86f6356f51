import type { Translation } from "../../translation";
import type { en } from "../en";
import { common } from "./common";

export const ja: Translation<typeof en> = {
  common,
};
