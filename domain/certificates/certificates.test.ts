import { stripBidiControls } from "../common/text"
import { getCrossedMilestones, getMilestoneProgress } from "./achievements"
import { getDownloadFileName } from "./files"
import { reportCommentsSchema } from "./operations"
import { formatSchoolYear } from "./reportCard"
import {
	buildTemplateDraft,
	CERTIFICATE_TEMPLATES,
	certificateDraftSchema,
	hasTemplateWording,
} from "./templates"

const draft = buildTemplateDraft(CERTIFICATE_TEMPLATES[0])

describe("getCrossedMilestones", () => {
	it.each([
		["tasks", 0, 1, [1]],
		["tasks", 1, 2, []],
		["tasks", 49, 50, [50]],
		["tasks", 99, 100, [100]],
		["tasks", 11, 10, []],
		["streak", 7, 7, []],
		["streak", 0, 30, [7, 30]],
	] as const)("for %s going from %i to %i returns %j", (type, previousCount, count, expectedTargets) => {
		expect(getCrossedMilestones(type, previousCount, count).map(({ target }) => target)).toEqual(
			expectedTargets,
		)
	})
})

describe("getMilestoneProgress", () => {
	const child = { taskCounts: { pending: 0, submitted: 0, approved: 62, rejected: 0 }, streakDayCount: 2 }

	it("skips a milestone that was earned before the streak broke", () => {
		expect(getMilestoneProgress(child, { tasks: 50, streak: 7 })).toMatchObject([
			{ milestone: { target: 100 }, count: 62 },
			{ milestone: { target: 30 }, count: 2 },
		])
	})

	it("is empty once every milestone is earned", () => {
		expect(getMilestoneProgress(child, { tasks: 100, streak: 30 })).toEqual([])
	})
})

describe("formatSchoolYear", () => {
	it.each([
		["2027-07-31", "2026–2027"],
		["2027-08-01", "2027–2028"],
	])("puts %s in %s", (date, expectedYear) => {
		expect(stripBidiControls(formatSchoolYear(date))).toBe(expectedYear)
	})
})

describe("getDownloadFileName", () => {
	it.each([
		["Layla", "../Term 1/2: 100%?", "Layla - Term 1 2 100.pdf"],
		["ليلى", "حُسن الخلق", "ليلى - حُسن الخلق.pdf"],
		["Layla", "x".repeat(120), `Layla - ${"x".repeat(52)}.pdf`],
	])("names the file for %s, %s", (childName, title, expectedName) => {
		expect(getDownloadFileName(childName, title, "application/pdf")).toBe(expectedName)
	})
})

describe("certificateDraftSchema", () => {
	it("fills a blank language from the other", () => {
		const { title } = certificateDraftSchema.parse({ ...draft, title: { en: " ", ar: " شكر  وتقدير " } })

		expect(title).toEqual({ en: "شكر وتقدير", ar: "شكر وتقدير" })
	})

	it("refuses a title that is blank in both languages", () => {
		expect(certificateDraftSchema.safeParse({ ...draft, title: { en: "", ar: " " } }).success).toBe(false)
	})
})

describe("reportCommentsSchema", () => {
	it.each([
		[60, true],
		[61, false],
	])("for %i comments reports success=%s", (commentCount, expectedSuccess) => {
		const commentsByChildId = Object.fromEntries(
			Array.from({ length: commentCount }, (_, index) => [`child${index}`, "Well done"]),
		)

		expect(reportCommentsSchema.safeParse({ commentsByChildId }).success).toBe(expectedSuccess)
	})
})

describe("hasTemplateWording", () => {
	it("is true for an untouched template", () => {
		expect(hasTemplateWording(draft)).toBe(true)
	})

	it("is false once one language is edited", () => {
		expect(hasTemplateWording({ ...draft, citation: { ...draft.citation, ar: "أحسنت" } })).toBe(false)
	})
})
