import fc from "fast-check"
import { formatDate, formatTime } from "./dateFormats"
import { addDays, getAge, getInstant, getLocalDate, getLocalTime, getMonthRange } from "./dates"

describe("getLocalDate", () => {
	it.each([
		["Asia/Riyadh", "2027-03-07"],
		["America/New_York", "2027-03-06"],
	])("reads 2027-03-06T21:30Z in %s as %s", (timeZone, expected) => {
		expect(getLocalDate(new Date("2027-03-06T21:30:00Z"), timeZone)).toBe(expected)
	})
})

describe("getLocalTime", () => {
	afterEach(() => jest.restoreAllMocks())

	it("writes the hour after midnight as 00", () => {
		expect(getLocalTime(new Date("2027-03-06T21:30:00Z"), "Asia/Riyadh")).toBe("00:30")
	})

	it("converts the hour 24 that Hermes formats to 00", () => {
		const formatSpy = jest.spyOn(Intl.DateTimeFormat.prototype as { format: unknown }, "format", "get")
		formatSpy.mockReturnValueOnce(() => "03/07/2027, 24:30")

		expect(getLocalTime(new Date("2027-03-06T21:30:00Z"), "Asia/Riyadh")).toBe("00:30")
	})
})

describe("getInstant", () => {
	it.each([
		["2027-04-29", "2027-04-29T06:00:00.000Z"],
		["2027-05-02", "2027-05-02T05:00:00.000Z"],
	])("places 08:00 in Cairo on %s at %s", (localDate, expected) => {
		expect(getInstant(localDate, "08:00", "Africa/Cairo").toISOString()).toBe(expected)
	})

	it("is the inverse of getLocalTime on any day of the year", () => {
		const timeZones = fc.constantFrom(
			"Africa/Cairo",
			"Europe/London",
			"America/New_York",
			"Asia/Kolkata",
			"Pacific/Auckland",
		)
		fc.assert(
			fc.property(fc.nat(365), timeZones, (dayCount, timeZone) => {
				expect(getLocalTime(getInstant(addDays("2027-01-01", dayCount), "08:00", timeZone), timeZone)).toBe(
					"08:00",
				)
			}),
			{ seed: 1, numRuns: 1000 },
		)
	})
})

describe("getMonthRange", () => {
	it.each([
		["2027-02", "2027-02-28"],
		["2028-02", "2028-02-29"],
		["2027-12", "2027-12-31"],
	])("ends %s on %s", (month, expected) => {
		expect(getMonthRange(month).lastDate).toBe(expected)
	})
})

describe("getAge", () => {
	it.each([
		["2027-05-13", 9],
		["2027-05-14", 10],
	])("of a child born 2017-05-14 on %s is %i", (today, expected) => {
		expect(getAge("2017-05-14", today)).toBe(expected)
	})
})

describe("formatDate", () => {
	it("writes Arabic dates in the Gregorian calendar with digits 0-9", () => {
		expect(formatDate("2027-01-12", "ar", "weekdayDayMonth")).toBe("الثلاثاء، 12 يناير")
	})
})

describe("formatTime", () => {
	it.each([
		["00:05", "12:05 am"],
		["12:00", "12:00 pm"],
		["13:30", "1:30 pm"],
	])("writes %s as %s", (localTime, expected) => {
		expect(formatTime(localTime, "en")).toBe(expected)
	})
})
