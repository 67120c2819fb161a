import NfcManager, { NfcError } from "react-native-nfc-manager"
import { nfcCardReader } from "./nfcCardReader"

jest.mock("react-native-nfc-manager", () => ({
	__esModule: true,
	default: {
		isSupported: jest.fn(),
		isEnabled: jest.fn(),
		start: jest.fn(),
		requestTechnology: jest.fn(),
		getTag: jest.fn(),
		cancelTechnologyRequest: jest.fn(),
	},
	NfcAdapter: { FLAG_READER_NFC_A: 0x1, FLAG_READER_SKIP_NDEF_CHECK: 0x80 },
	NfcTech: { NfcA: "NfcA", IsoDep: "IsoDep" },
	NfcError: { UserCancel: class extends Error {}, Timeout: class extends Error {} },
}))

const nfcManager = jest.mocked(NfcManager)

function readCard(signal = new AbortController().signal) {
	return nfcCardReader.readCard("Hold the card near the phone", signal)
}

beforeEach(() => {
	jest.clearAllMocks()
	nfcManager.isSupported.mockResolvedValue(true)
	nfcManager.isEnabled.mockResolvedValue(true)
	nfcManager.getTag.mockResolvedValue({ id: "04A25B1C" })
})

describe("nfcCardReader", () => {
	it("returns the tag's id", async () => {
		expect(await readCard()).toBe("04A25B1C")
	})

	it.each([
		["isSupported", "nfc-unsupported"],
		["isEnabled", "nfc-disabled"],
	] as const)("throws when %s is false", async (method, code) => {
		nfcManager[method].mockResolvedValue(false)
		await expect(readCard()).rejects.toMatchObject({ code })
	})

	it.each(["UserCancel", "Timeout"] as const)("returns null on %s", async (errorName) => {
		nfcManager.requestTechnology.mockRejectedValueOnce(new NfcError[errorName]())
		expect(await readCard()).toBeNull()
	})

	it("throws nfc-read-failed for a tag without an id", async () => {
		nfcManager.getTag.mockResolvedValue({})
		await expect(readCard()).rejects.toMatchObject({ code: "nfc-read-failed" })
	})

	it("closes a waiting session when the signal aborts", async () => {
		const controller = new AbortController()
		nfcManager.requestTechnology.mockImplementationOnce(
			() => new Promise(() => setImmediate(() => controller.abort())),
		)
		expect(await readCard(controller.signal)).toBeNull()
		expect(nfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1)
	})

	it("opens the next session only after the previous one has closed", async () => {
		let finishClosing = () => {}
		nfcManager.cancelTechnologyRequest.mockReturnValueOnce(
			new Promise((resolve) => (finishClosing = resolve)),
		)
		await readCard()

		const secondRead = readCard()
		await new Promise((resolve) => setImmediate(resolve))
		expect(nfcManager.requestTechnology).toHaveBeenCalledTimes(1)
		finishClosing()
		expect(await secondRead).toBe("04A25B1C")
	})
})
