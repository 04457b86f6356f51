import type { Migration } from "./migration";

export const feeds: Migration = { name: "002-feeds", async up() {} };
