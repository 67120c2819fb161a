// Runs the rules tests against the running emulators, and fails unless they evaluate every expression of the rules.
import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { getEnvironmentAddress, getHostAndPort } from "../emulators/ports"
import { type CoverageNode, getRulesProjectId, mergeCoverage } from "../emulators/rulesCoverage"

const RULES_PROJECT_ID = "demo-coverage"
const RULES_PATH = "firestore.rules"
const TEST_DIRECTORY = "tests/rules"

async function fetchReport(testFileName: string): Promise<CoverageNode[]> {
	const host = getHostAndPort(getEnvironmentAddress(), "firestore")
	const projectId = getRulesProjectId(RULES_PROJECT_ID, testFileName)
	const response = await fetch(`http://${host}/emulator/v1/projects/${projectId}:ruleCoverage`)
	if (!response.ok) throw new Error(`projectId=${projectId}: ruleCoverage returned status=${response.status}`)
	return ((await response.json()) as { report: CoverageNode[] }).report
}

async function checkRulesCoverage(): Promise<void> {
	execFileSync(process.execPath, [require.resolve("jest/bin/jest"), TEST_DIRECTORY, "--runInBand"], {
		stdio: "inherit",
		env: { ...process.env, RULES_PROJECT_ID },
	})

	const reports: CoverageNode[][] = []
	for (const testFileName of readdirSync(TEST_DIRECTORY)) reports.push(await fetchReport(testFileName))
	const { expressionCount, unevaluatedNodes } = mergeCoverage(reports)

	const rules = readFileSync(RULES_PATH, "utf8")
	for (const { line, column, currentOffset, endOffset } of unevaluatedNodes.map(
		(node) => node.sourcePosition,
	)) {
		console.error(
			`${RULES_PATH}:${line}:${column} is not evaluated: ${rules.slice(currentOffset, endOffset + 1)}`,
		)
	}
	console.log(`${expressionCount - unevaluatedNodes.length} of ${expressionCount} expressions are evaluated.`)
	if (unevaluatedNodes.length > 0) process.exitCode = 1
}

void checkRulesCoverage()
