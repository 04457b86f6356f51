import type { Migration } from "./migration";

export const places: Migration = { name: "005-places", async up() {} };
