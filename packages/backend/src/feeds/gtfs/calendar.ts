import { InputError, quote } from "../../core/inputError";
import type { Service } from "../edition";
import type { FeedTables } from "./feedTables";
import { DATE, FLAG, wholeNumber } from "./fieldValues";
import { readRecords, type Records } from "./records";
import type { Row } from "./row";
import type { RowError } from "./rowError";
import { impliedHolidays } from "./standardServices";

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];
const EXCEPTION_TYPE = wholeNumber(1, 2);
const ADDED = 1;

function readWeek(row: Row): Service {
  const weekdays = WEEKDAYS.reduce((bits, day, bit) => bits | (row.required(day, FLAG) << bit), 0);
  const firstDay = row.required("start_date", DATE);
  const lastDay = row.required("end_date", DATE);
  if (lastDay < firstDay) row.refuse("end_date is before start_date");
  return { weekdays, firstDay, lastDay, added: [], removed: [] };
}

/** Returns the services that calendar.txt lacks, each with the row that first names it. */
async function readExceptions(
  tables: FeedTables,
  services: Records<Service>,
): Promise<Map<Service, Row>> {
  const onlyDated = new Map<Service, Row>();
  let balance = 0;
  let firstError: RowError | undefined;
  await tables.read(
    {
      file: "calendar_dates.txt",
      columns: ["service_id", "date", "exception_type"],
      optional: true,
    },
    (row) => {
      const id = row.requiredText("service_id");
      const day = row.required("date", DATE);
      const list = row.required("exception_type", EXCEPTION_TYPE) === ADDED ? "added" : "removed";
      if (!services.byId.has(id)) {
        const service = { weekdays: 0, firstDay: 0, lastDay: -1, added: [], removed: [] };
        services.byId.set(id, service);
        onlyDated.set(service, row);
      }
      services.get(id)?.[list].push(day);
      balance++;
    },
    (_row, error) => {
      firstError ??= error;
      balance--;
    },
  );
  // Skipping these rows loses no trip, so nothing else would stop a feed with no holidays left.
  if (firstError && balance <= 0) throw new InputError(firstError.message);
  return onlyDated;
}

interface Calendar {
  services: Records<Service>;
  /** Dates for an id that no other file knows are likely a misspelt holiday, so they count as bad. */
  countStrayDates(used: ReadonlySet<Service>): void;
}

export async function readCalendar(tables: FeedTables): Promise<Calendar> {
  if (!tables.has("calendar.txt") && !tables.has("calendar_dates.txt")) {
    throw new InputError("calendar.txt and calendar_dates.txt are both missing");
  }
  const columns = ["service_id", ...WEEKDAYS, "start_date", "end_date"];
  const services = await readRecords(
    tables,
    { file: "calendar.txt", id: "service_id", columns, optional: true },
    readWeek,
  );
  const onlyDated = await readExceptions(tables, services);

  const ids = [...services.byId.keys()];
  const implied = impliedHolidays(ids);
  for (const [index, id] of ids.entries()) {
    const service = services.get(id);
    if (!service) continue;
    if (implied[index]) service.onHolidays = implied[index];
    for (const list of ["added", "removed"] as const) {
      service[list] = [...new Set(service[list])].sort((a, b) => a - b);
    }
  }
  return {
    services,
    countStrayDates(used) {
      for (const [service, row] of onlyDated) {
        if (used.has(service)) continue;
        const id = quote(row.text("service_id"));
        tables.count(row.fault(`service_id ${id} is not in calendar.txt, and no trip has it`));
      }
    },
  };
}
