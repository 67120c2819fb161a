import { getPointNorthOf } from "../../tests/support/coordinates"
import { encodeHandoverQr, handoverCodeSchema, parseHandoverQr } from "./handoverCode"
import { getGeofenceStatus } from "./position"

const SCHOOL_LOCATION = { latitude: 24.7136, longitude: 46.6753 }

describe("getGeofenceStatus", () => {
	it.each([
		[1001, "started"],
		[1000, "nearby"],
		[151, "nearby"],
		[150, "arrived"],
		[0, "arrived"],
	])("at %i m gives %s", (distanceMeters, expectedStatus) => {
		const position = { ...getPointNorthOf(SCHOOL_LOCATION, distanceMeters), accuracyMeters: 10 }

		expect(getGeofenceStatus(position, SCHOOL_LOCATION)).toBe(expectedStatus)
	})

	it.each([
		[400, "nearby"],
		[3000, "started"],
	])("at the school with an accuracy of %i m gives %s", (accuracyMeters, expectedStatus) => {
		expect(getGeofenceStatus({ ...SCHOOL_LOCATION, accuracyMeters }, SCHOOL_LOCATION)).toBe(expectedStatus)
	})
})

describe("handoverCodeSchema", () => {
	it.each(["048213", "048 213", "٠٤٨٢١٣", "۰۴۸ ۲۱۳"])("reads %s as 048213", (text) => {
		expect(handoverCodeSchema.parse(text)).toBe("048213")
	})
})

describe("parseHandoverQr", () => {
	it("reads what encodeHandoverQr writes", () => {
		const qrText = encodeHandoverQr({ groupId: "sara_1", handoverCode: "048213" })

		expect(parseHandoverQr(qrText)).toEqual({ groupId: "sara_1", handoverCode: "048213" })
	})

	it.each([
		"",
		"048213",
		"https://example.com",
		"najma-pickup:sara_1",
		"najma-pickup:a/b:048213",
		"najma-pickup:sara_1:48213",
	])("returns null for %j", (text) => {
		expect(parseHandoverQr(text)).toBeNull()
	})
})
