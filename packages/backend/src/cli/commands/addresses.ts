import { Command } from "commander";
import type { Database } from "../../core/database";
import { SetupError } from "../../core/setupError";
import { importAddresses } from "../../places/lists/importAddresses";
import { publishedAddressLists } from "../../places/lists/publishedLists";
import { prefectureArgument } from "../arguments";
import { loadEach } from "../loadEach";

const EVERY_PREFECTURE = Array.from({ length: 47 }, (_, index) => index + 1);

function addPrefecture(text: string, earlier: number[] = []): number[] {
  return [...earlier, prefectureArgument(text)];
}

export function addressesCommand(database: Database): Command {
  const load = (inputs: string[]): Promise<void> =>
    loadEach(inputs, (input, onProgress) => importAddresses(database, input, onProgress));

  return new Command("addresses")
    .description("load towns and house numbers")
    .argument(
      "[FILE...]",
      "Geolonia's towns, the Address Base Registry's houses: files, folders or URLs (default: the publishers')",
    )
    .option("--prefecture <N>", "download only its house numbers; repeatable", addPrefecture)
    .action(async (inputs: string[], { prefecture }: { prefecture?: number[] }) => {
      if (inputs.length > 0 && prefecture)
        throw new SetupError("Give files or --prefecture, not both.");
      if (inputs.length > 0) return load(inputs);
      const [towns, ...houses] = publishedAddressLists(prefecture ?? EVERY_PREFECTURE);
      await load([towns]);
      // With no connection, trying 94 more files would only take minutes to say so again.
      if (process.exitCode)
        throw new SetupError("House numbers need the towns, and were not tried.");
      await load(houses);
    });
}
