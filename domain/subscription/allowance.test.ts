import { getNextAllowanceInstant } from "./allowance"

const SUNDAYS = { frequency: "weekly", weekday: 0 } as const

describe("getNextAllowanceInstant", () => {
	it.each([
		["midweek", "2027-03-09T07:00:00Z", "2027-03-14T04:00:00.000Z"],
		["before 07:00 on the pay day", "2027-03-13T21:30:00Z", "2027-03-14T04:00:00.000Z"],
		["at 07:00 on the pay day", "2027-03-14T04:00:00Z", "2027-03-21T04:00:00.000Z"],
	])("finds the next Sunday in Riyadh from %s", (_, now, expectedInstant) => {
		expect(getNextAllowanceInstant(SUNDAYS, new Date(now), "Asia/Riyadh")).toBe(expectedInstant)
	})

	it("moves a monthly payment into the next year", () => {
		const instant = getNextAllowanceInstant(
			{ frequency: "monthly", monthDay: 28 },
			new Date("2027-12-31T12:00:00Z"),
			"Asia/Riyadh",
		)

		expect(instant).toBe("2028-01-28T04:00:00.000Z")
	})

	it("stays at 07:00 local time across a daylight saving change", () => {
		expect(getNextAllowanceInstant(SUNDAYS, new Date("2027-03-24T12:00:00Z"), "Europe/London")).toBe(
			"2027-03-28T06:00:00.000Z",
		)
	})
})
