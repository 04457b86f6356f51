import type { Migration } from "./migration";

export const sources: Migration = { name: "003-sources", async up() {} };
