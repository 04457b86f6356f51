import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { engines, version } from "../../../package.json";

const MANIFEST = {
  name: "sorosoro-server",
  version,
  private: true,
  type: "module",
  // Without `exec`, a SIGTERM to npm would end only the shell between it and the server.
  scripts: { start: "exec node server.js", data: "node data.js" },
  engines,
};

/** Bundles each entry with its dependencies, so that the folder needs only Node. */
export async function bundle(entryPoints: Record<string, string>, folder: string): Promise<void> {
  await build({
    absWorkingDir: join(import.meta.dirname, ".."),
    entryPoints,
    outdir: folder,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    sourcemap: true,
    sourcesContent: false,
    // Sequelize loads this only for hstore columns, and we have none.
    external: ["pg-hstore"],
    // The CommonJS dependencies reach Node's own modules through `require`.
    banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
  });
}

export async function buildServer(folder: string): Promise<void> {
  await bundle({ server: "src/main.ts", data: "src/cli/data.ts" }, folder);
  await writeFile(join(folder, "package.json"), `${JSON.stringify(MANIFEST, null, 2)}\n`);
}
