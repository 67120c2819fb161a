import { isSameName } from "./enrollment"
import type { School } from "./school"
import { listSchoolWeekDates } from "./schoolDays"
import { buildDefaultTerms } from "./schoolDefaults"
import { addGradeNames, gradeNamesTextSchema, schoolSettingsSchema } from "./schoolFields"
import { getCurrentTerm, getTermLabel } from "./terms"

const [firstTerm, secondTerm] = buildDefaultTerms("2027-03-09")

describe("getCurrentTerm", () => {
	it.each([
		["2026-08-01", "term1"],
		["2027-01-15", "term1"],
		["2027-01-16", "term2"],
		["2027-07-20", "term2"],
	])("on %s gives %s", (today, expectedTermId) => {
		expect(getCurrentTerm({ terms: [firstTerm, secondTerm] } as School, today).id).toBe(expectedTermId)
	})
})

describe("getTermLabel", () => {
	it("adds the year to a name that repeats", () => {
		const nextYearTerm = { ...firstTerm, id: "term3", startDate: "2027-08-24" }

		expect(getTermLabel({ terms: [firstTerm, nextYearTerm] } as School, nextYearTerm, "en")).toBe(
			"Term 1 2027",
		)
	})
})

describe("listSchoolWeekDates", () => {
	it.each([
		{ weekendDays: [5, 6], today: "2027-03-09", expectedDays: [7, 8, 9, 10, 11] },
		{ weekendDays: [5, 6], today: "2027-03-13", expectedDays: [7, 8, 9, 10, 11] },
		{ weekendDays: [6, 0], today: "2027-03-14", expectedDays: [8, 9, 10, 11, 12] },
	])("follows the weekend $weekendDays on $today", ({ weekendDays, today, expectedDays }) => {
		const dates = listSchoolWeekDates({ weekendDays } as School, today)

		expect(dates.map((date) => Number(date.slice(8)))).toEqual(expectedDays)
	})
})

describe("grade names", () => {
	it("splits text typed with Arabic commas and digits", () => {
		expect(gradeNamesTextSchema.parse(" ٤أ، 4B,")).toEqual(["4أ", "4B"])
	})

	it("names the length limit of one grade", () => {
		expect(gradeNamesTextSchema.safeParse("4A, Kindergarten One").error?.issues).toMatchObject([
			{ path: [], message: "common.validation.tooLong:12" },
		])
	})

	it("skips a name that differs only in letter case", () => {
		expect(addGradeNames(["4B"], ["4b"])).toEqual(["4B"])
	})

	it("sorts by number", () => {
		expect(addGradeNames(["2A"], ["10A", "1A"])).toEqual(["1A", "2A", "10A"])
	})
})

describe("terms", () => {
	it("are sorted by date", () => {
		expect(schoolSettingsSchema.shape.terms.parse([secondTerm, firstTerm])).toEqual([firstTerm, secondTerm])
	})

	it.each([
		[{ startDate: "2027-01-15" }, "school.validation.termOverlap"],
		[{ endDate: "2027-01-01" }, "school.validation.endBeforeStart"],
		[{ endDate: "2028-06-30" }, "school.validation.rangeTooLong:366"],
	])("refuse a second term with %j", (fields, message) => {
		const result = schoolSettingsSchema.shape.terms.safeParse([firstTerm, { ...secondTerm, ...fields }])

		expect(result.error?.issues).toMatchObject([{ message }])
	})
})

describe("isSameName", () => {
	it.each([
		["عبد الله أحمد", "عبدالله احمد", true],
		["Layla Al-Haddad", "layla al haddad", true],
		["Layla Haddad", "Lina Haddad", false],
	])("compares %s with %s", (firstName, secondName, expectedResult) => {
		expect(isSameName(firstName, secondName)).toBe(expectedResult)
	})
})
