// Fails when a release bundle holds development code.
import assert from "node:assert/strict"
import { readFileSync, statSync } from "node:fs"
import { getHermesBundlePath } from "./hermesBundles"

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

verifySources(getHermesBundlePath("ios"))
verifySources(getHermesBundlePath("android"))
verifySources("functions/lib/index.js")
