import { InputError, quote } from "../../core/inputError";
import { completeNames } from "../../core/romanise";
import type { Operator } from "../edition";
import type { FeedTables } from "./feedTables";
import { readRecords, type Records } from "./records";
import type { Row } from "./row";
import type { Translate } from "./translations";

export interface Agency {
  operator: Operator;
  url: string;
}

export async function readAgencies(
  tables: FeedTables,
  translate: Translate,
): Promise<Records<Agency>> {
  const agencies = await readRecords(
    tables,
    { file: "agency.txt", id: "agency_id", columns: ["agency_name"] },
    (row, id): Agency => {
      const zone = row.text("agency_timezone");
      if (!/^(Asia\/Tokyo|Japan|JST|)$/i.test(zone)) {
        row.refuse(`agency_timezone is ${quote(zone)}, but only Asia/Tokyo can be planned`);
      }
      const names = translate(row.requiredText("agency_name"), "agency.agency_name", id);
      const phone = row.text("agency_phone").normalize("NFKC");
      return {
        operator: { id: id || names.ja, names: completeNames(names), ...(phone && { phone }) },
        url: row.text("agency_url"),
      };
    },
  );
  if (agencies.values().length > 0) return agencies;
  throw new InputError(agencies.firstError()?.message ?? "agency.txt has no rows");
}

/** A feed's only agency fits any id: a spreadsheet saves a corporate number as 9.33E+12. */
export function agencyOf(row: Row, agencies: Records<Agency>): Agency {
  const candidates = agencies.byId.has(row.text("agency_id")) ? [] : agencies.values();
  if (candidates.length === 1) return candidates[0];
  return agencies.get(row.text("agency_id")) ?? agencies.referredToBy(row, "agency_id");
}
