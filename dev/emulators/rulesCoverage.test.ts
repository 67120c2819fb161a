import { type CoverageNode, mergeCoverage } from "./rulesCoverage"

function buildNode(endOffset: number, fields: Partial<CoverageNode> = {}): CoverageNode {
	return { sourcePosition: { line: 1, column: 1, currentOffset: 0, endOffset }, ...fields }
}

const EVALUATED = { values: [{ value: { boolValue: false } }] }

describe("mergeCoverage", () => {
	it.each([
		["was never reached", {}],
		["was only short-circuited", { values: [{ value: {} }] }],
		["only raised an error", { values: [{ value: { undefined: {} } }] }],
	])("reports a nested expression that %s", (_description, fields) => {
		const operand = buildNode(5, fields)

		const { unevaluatedNodes } = mergeCoverage([[buildNode(9, { ...EVALUATED, children: [operand] })]])

		expect(unevaluatedNodes).toEqual([operand])
	})

	it("accepts an expression that one of two reports evaluated", () => {
		expect(mergeCoverage([[buildNode(9, EVALUATED)], [buildNode(9)]])).toEqual({
			expressionCount: 1,
			unevaluatedNodes: [],
		})
	})
})
