import type { Translation } from "../../translation";
import type { en } from "../en";
import { common } from "./common";

export const vi: Translation<typeof en> = {
  common,
};
