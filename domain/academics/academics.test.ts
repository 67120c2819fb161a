import { getMeanPercent, getTermAverages } from "./averages"
import { assessmentFormSchema } from "./marks"

const SUBJECTS = ["maths", "science", "art"].map((id) => ({ id, name: { en: id, ar: id } }))

describe("getMeanPercent", () => {
	it("gives 75 for 10/10 and 25/50", () => {
		expect(
			getMeanPercent([
				{ score: 10, maxScore: 10 },
				{ score: 25, maxScore: 50 },
			]),
		).toBe(75)
	})

	it("gives no average for no marks", () => {
		expect(getMeanPercent([])).toBeNull()
	})
})

describe("getTermAverages", () => {
	const marks = [
		{ subjectId: "maths", score: 10, maxScore: 10 },
		{ subjectId: "maths", score: 8, maxScore: 10 },
		{ subjectId: "science", score: 0, maxScore: 20 },
	]

	it("distinguishes a zero from a missing mark", () => {
		expect(getTermAverages(SUBJECTS, marks).subjectAverages.map(({ percent }) => percent)).toEqual([
			90,
			0,
			null,
		])
	})

	it("weighs each marked subject equally", () => {
		expect(getTermAverages(SUBJECTS, marks).meanPercent).toBe(45)
	})
})

describe("assessmentFormSchema", () => {
	function parseScore(text: string) {
		return assessmentFormSchema.safeParse({ title: "Quiz", maxScore: "10", scoresByChildId: { layla: text } })
	}

	it.each([
		["8.5", 8.5],
		["8,5", 8.5],
		["٨٫٥", 8.5],
		[" 0 ", 0],
		[" ", null],
	])("reads %j as %p", (text, expectedScore) => {
		expect(parseScore(text).data?.scoresByChildId).toEqual({ layla: expectedScore })
	})

	it.each(["11", "-1", "A"])("reports %j beside its student", (text) => {
		expect(parseScore(text).error?.issues).toMatchObject([{ path: ["scoresByChildId", "layla"] }])
	})
})
