import { join } from "node:path";
import { buildServer } from "./buildServer";

await buildServer(join(import.meta.dirname, "../../../dist"));
console.log("Built dist/. Run it with `npm start`, or copy the folder to any machine with Node.");
