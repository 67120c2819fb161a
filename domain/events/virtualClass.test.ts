import { virtualClassDraftSchema } from "./virtualClass"

const DRAFT = {
	title: "Fractions",
	illustration: "abacus",
	grade: "4B",
	roomName: "",
	meetingUrl: "https://meet.example.com/4b",
	date: "2027-03-10",
	startTime: "16:00",
	endTime: "17:00",
}

function listInvalidFields(fields: object) {
	return virtualClassDraftSchema
		.safeParse({ ...DRAFT, ...fields })
		.error?.issues.map(({ path }) => path.join("."))
}

describe("virtualClassDraftSchema", () => {
	it.each([
		" https://meet.example.com/j/1?pwd=Ab\n",
		"Https://meet.example.com/j/1?pwd=Ab",
		"meet.example.com/j/1?pwd=Ab",
		"\u200fhttps://meet.example.com/j/١?pwd=Ab",
	])("normalises the link %j", (meetingUrl) => {
		expect(virtualClassDraftSchema.parse({ ...DRAFT, meetingUrl }).meetingUrl).toBe(
			"https://meet.example.com/j/1?pwd=Ab",
		)
	})

	it.each([
		"",
		"http://meet.example.com/4b",
		"javascript:alert(1)",
		"najma://wallet",
		"https://",
		"https://meet.example.com@other.example/4b",
		"https://meet.example.com/4b and more",
	])("refuses the link %j", (meetingUrl) => {
		expect(listInvalidFields({ meetingUrl })).toEqual(["meetingUrl"])
	})

	it("refuses a link of more than 2,000 characters", () => {
		expect(listInvalidFields({ meetingUrl: `https://meet.example.com/${"a".repeat(2000)}` })).toEqual([
			"meetingUrl",
		])
	})

	it.each(["16:00", "15:59"])("refuses a class from 16:00 to %s", (endTime) => {
		expect(listInvalidFields({ endTime })).toEqual(["endTime"])
	})
})
