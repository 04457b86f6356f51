import { dateSchema, dateTimeSchema, languageSchema, namesSchema } from "@sorosoro/contract";
import { z } from "zod";

export const sourcesQuerySchema = z.object({
  language: languageSchema.optional().describe("Else by Accept-Language, else ja."),
});

const sourceSchema = z.object({
  kind: z.enum(["timetable", "streets", "addresses", "stations"]),
  id: z.string().describe("Unique within its kind."),
  title: z.string(),
  titleNames: namesSchema,
  publisher: z.string(),
  publisherNames: namesSchema,
  attributions: z.array(z.string()).optional().describe("Others to credit."),
  licence: z.string().optional().describe("Absent if none has been recorded."),
  licenceUrl: z.url().optional(),
  url: z.url().optional(),
  prefecture: z.int().optional().describe("Its JIS code, 1 to 47."),
  firstDay: dateSchema.optional().describe("Of a timetable, over all its editions."),
  lastDay: dateSchema.optional(),
  hasLiveTimes: z.boolean().optional(),
  dataDate: dateSchema.optional().describe("The day that streets or places describe."),
  loadedAt: dateTimeSchema,
});
export type Source = z.infer<typeof sourceSchema>;

export const sourcesReplySchema = z.object({ sources: z.array(sourceSchema) });
