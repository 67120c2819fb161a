// Fails when a release bundle holds development code, or a Hermes bundle exceeds its size limit.
import assert from "node:assert/strict"
import { readFileSync, statSync } from "node:fs"

const MAX_HERMES_BUNDLE_BYTES = 8_000_000
const DEVELOPMENT_SOURCE = /(^|\/)(dev|tests|benchmarks)\//

function verifySources(bundlePath: string): void {
	const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] }
	const projectSources = sources
		.filter((source) => !source.includes("node_modules"))
		.map((source) => source.replace(process.cwd(), ""))
	assert.ok(projectSources.length > 0, `${bundlePath}: the source map lists no project source`)
	assert.deepEqual(
		projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
		[],
		`${bundlePath} holds development code`,
	)
	console.log(
		`${bundlePath}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${projectSources.length} project sources, none from dev/`,
	)
}

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8")) as {
	fileMetadata: Record<"ios" | "android", { bundle: string }>
}

for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
	verifySources(`dist/${bundle}`)
	assert.ok(
		statSync(`dist/${bundle}`).size <= MAX_HERMES_BUNDLE_BYTES,
		`${bundle} exceeds ${MAX_HERMES_BUNDLE_BYTES} bytes`,
	)
}
verifySources("functions/lib/index.js")
