import { formatTaskSchedule, getNextScheduledDate, type TaskSchedule } from "./schedule"

type Repeat = TaskSchedule["repeat"]

describe("getNextScheduledDate", () => {
	it.each<[Repeat, string, string]>([
		[{ frequency: "daily" }, "2026-12-01", "2027-01-31"],
		[{ frequency: "daily" }, "2027-02-10", "2027-02-10"],
		[{ frequency: "weekly", weekdays: [0, 1, 2, 3, 4] }, "2027-03-05", "2027-03-07"],
		[{ frequency: "monthly" }, "2027-02-01", "2027-02-28"],
		[{ frequency: "monthly" }, "2027-03-01", "2027-03-31"],
		[{ frequency: "monthly" }, "2028-02-01", "2028-02-29"],
	])("for %j starting 2027-01-31, advances from %s to %s", (repeat, fromDate, expectedDate) => {
		expect(getNextScheduledDate({ repeat, startDate: "2027-01-31" }, fromDate)).toBe(expectedDate)
	})
})

describe("formatTaskSchedule", () => {
	it.each<[Repeat, string]>([
		[{ frequency: "weekly", weekdays: [2] }, "Every Tuesday"],
		[{ frequency: "weekly", weekdays: [0, 2, 4] }, "Sun, Tue, Thu"],
		[{ frequency: "weekly", weekdays: [0, 1, 2, 3, 4, 5, 6] }, "Every day"],
		[{ frequency: "monthly" }, "Monthly on day 31"],
	])("formats %j as %s", (repeat, expectedText) => {
		expect(formatTaskSchedule({ repeat, startDate: "2027-01-31" }, "en")).toBe(expectedText)
	})
})
