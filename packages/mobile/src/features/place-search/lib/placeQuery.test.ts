import { placesQuerySchema } from "@sorosoro/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { queryState } from "./placeQuery";

it("is ready for exactly the queries that the server takes", () => {
  const queries = fc.string({ unit: "grapheme", maxLength: 120, size: "max" });
  fc.assert(
    fc.property(queries, (q) => {
      expect(queryState(q) === "ready").toBe(placesQuerySchema.safeParse({ q }).success);
    }),
    { seed: 1, examples: [["𠮷"], ["\u3000津\u3000"], ["渋谷"], ["a".repeat(101)]] },
  );
});
