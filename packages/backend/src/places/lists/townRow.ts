import { z } from "zod";
import { latCell, lonCell, nameCell } from "./listLayout";

const blankOr = (cell: z.ZodType<number, string>): z.ZodType<number | undefined, string> =>
  z
    .string()
    .transform((text) => text || undefined)
    .pipe(cell.optional());

/** A row of Geolonia's list: a town, a chōme or a hamlet (小字). */
export const townRow = z.object({
  市区町村コード: z
    .string()
    .regex(/^(?:0?[1-9]|[1-3]\d|4[0-7])\d{3}$/, "must be a municipality's five-digit code")
    .transform(Number),
  市区町村名: nameCell,
  市区町村名カナ: z.string(),
  市区町村名ローマ字: z.string(),
  都道府県名カナ: z.string(),
  大字町丁目名: nameCell,
  大字町丁目名カナ: z.string(),
  大字町丁目名ローマ字: z.string(),
  "小字・通称名": z.string(),
  緯度: blankOr(latCell),
  経度: blankOr(lonCell),
});
export type TownRow = z.output<typeof townRow>;

/** The list's romaji is in capitals. */
export function titleCase(romaji: string): string {
  return romaji
    .toLowerCase()
    .replace(/\s+|(?<=[a-z])(?=\d)|(?<=\d-jo)(?=[a-z])/g, " ")
    .replace(/(?<=^| )[a-z]/g, (letter) => letter.toUpperCase());
}
