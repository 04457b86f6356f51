import stringWidth from "string-width";

const GAP = 2;

/** Columns that line up in a terminal, Japanese included, with no rules in the way of grep. */
export function table(head: string[], rows: (string | number)[][]): string {
  const lines = [head, ...rows].map((cells) => cells.map(String));
  const widths = head.map((_, column) =>
    Math.max(...lines.map((cells) => stringWidth(cells[column]))),
  );
  const padded = (cell: string, column: number): string =>
    cell + " ".repeat(widths[column] + GAP - stringWidth(cell));
  return lines.map((cells) => cells.map(padded).join("").trimEnd()).join("\n");
}
