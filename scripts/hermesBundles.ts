import { readFileSync } from "node:fs"

type Platform = "ios" | "android"

/** Returns the path of a bundle that `npm run build:app` exported. */
export function getHermesBundlePath(platform: Platform): string {
	const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8")) as {
		fileMetadata: Record<Platform, { bundle: string }>
	}
	return `dist/${fileMetadata[platform].bundle}`
}
