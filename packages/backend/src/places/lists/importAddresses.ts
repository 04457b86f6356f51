import type { Database } from "../../core/database";
import type { OnProgress } from "../../core/progress";
import { houseNumberList, housePositionList } from "./houseLists";
import { importList } from "./importList";
import { townList } from "./townList";

/** Loads towns, house numbers or their positions from a file, a folder or a URL. Gives a summary. */
export function importAddresses(
  database: Database,
  input: string,
  onProgress?: OnProgress,
): Promise<string> {
  return importList(database, input, [townList, houseNumberList, housePositionList], onProgress);
}
