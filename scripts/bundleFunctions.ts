import path from "node:path"
import type { BuildOptions } from "esbuild"
import { dependencies } from "../functions/package.json"

/** Bundles a server entry point into `directory`/lib. Everything but the deployed dependencies is inlined. */
export function getFunctionsBuildOptions(directory: string, entryFile: string): BuildOptions {
	return {
		entryPoints: [path.join(directory, entryFile)],
		outfile: path.join(directory, "lib/index.js"),
		bundle: true,
		platform: "node",
		target: "node20",
		sourcemap: true,
		charset: "utf8",
		external: Object.keys(dependencies),
	}
}
