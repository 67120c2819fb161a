import path from "node:path"

/** One expression of the Firestore emulator's coverage report. Both offsets are inclusive. */
export type CoverageNode = {
	sourcePosition: { line: number; column: number; currentOffset: number; endOffset: number }
	values?: { value: Record<string, unknown> }[]
	children?: CoverageNode[]
}

/** Loading rules resets a project's coverage, so each test file gets a project of its own. */
export function getRulesProjectId(projectIdPrefix: string, testPath: string): string {
	return `${projectIdPrefix}-${path.basename(testPath, ".test.ts").toLowerCase()}`
}

function flattenNodes(nodes: CoverageNode[]): CoverageNode[] {
	return nodes.flatMap((node) => [node, ...flattenNodes(node.children ?? [])])
}

function getNodeKey({ sourcePosition }: CoverageNode): string {
	return `${sourcePosition.currentOffset}-${sourcePosition.endOffset}`
}

/** The report records a short-circuited expression as `{}`, and one that raised an error as `{ undefined }`. */
function hasResult({ values = [] }: CoverageNode): boolean {
	return values.some(({ value }) => Object.keys(value).some((type) => type !== "undefined"))
}

/** Merges reports about the same rules. An expression is evaluated once any report has a result for it. */
export function mergeCoverage(reports: CoverageNode[][]): {
	expressionCount: number
	unevaluatedNodes: CoverageNode[]
} {
	const nodes = flattenNodes(reports.flat())
	const evaluatedKeys = new Set(nodes.filter(hasResult).map(getNodeKey))
	const uniqueNodes = [...new Map(nodes.map((node) => [getNodeKey(node), node])).values()]
	return {
		expressionCount: uniqueNodes.length,
		unevaluatedNodes: uniqueNodes.filter((node) => !evaluatedKeys.has(getNodeKey(node))),
	}
}
