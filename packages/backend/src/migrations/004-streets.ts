import type { Migration } from "./migration";

export const streets: Migration = { name: "004-streets", async up() {} };
