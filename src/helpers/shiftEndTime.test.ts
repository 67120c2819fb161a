import { shiftEndTime } from "./shiftEndTime"

describe("shiftEndTime", () => {
	it("keeps the duration", () => {
		expect(shiftEndTime({ startTime: "09:00", endTime: "09:45" }, "05:58")).toBe("06:43")
	})

	it("stops at the end of the day", () => {
		expect(shiftEndTime({ startTime: "09:00", endTime: "10:00" }, "23:30")).toBe("23:59")
	})

	it("keeps an end time that precedes the previous start", () => {
		expect(shiftEndTime({ startTime: "09:00", endTime: "08:30" }, "08:00")).toBe("08:30")
	})
})
