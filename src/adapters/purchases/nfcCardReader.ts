import { AppError } from "@najma/domain"
import { Platform } from "react-native"
import NfcManager, { NfcAdapter, NfcError, NfcTech } from "react-native-nfc-manager"
import type { CardReader } from "../../services/purchases"

// The radio allows one session, and on Android it takes a second to close. The next read waits for that, not this one.
let sessionCleanup: Promise<void> = Promise.resolve()

function waitForAbort(signal: AbortSignal): Promise<null> {
	return new Promise((resolve) => signal.addEventListener("abort", () => resolve(null)))
}

async function waitForTagId(alertMessage: string): Promise<string> {
	await NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.IsoDep], {
		alertMessage,
		// Android's reader mode delivers a tag without pausing the activity.
		isReaderModeEnabled: true,
		readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
	})
	const tag = await NfcManager.getTag({ readNdef: false })
	if (!tag?.id) throw new Error("the tag has no id")
	return tag.id
}

async function readCard(prompt: string, signal: AbortSignal): Promise<string | null> {
	if (!(await NfcManager.isSupported())) throw new AppError("nfc-unsupported", "the device has no NFC reader")
	if (!(await NfcManager.isEnabled())) throw new AppError("nfc-disabled", "NFC is off in the system settings")
	try {
		await sessionCleanup
		await NfcManager.start()
		return signal.aborted ? null : await Promise.race([waitForTagId(prompt), waitForAbort(signal)])
	} catch (error) {
		if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) return null
		throw new AppError("nfc-read-failed", `the NFC session failed: ${String(error)}`)
	} finally {
		sessionCleanup = NfcManager.cancelTechnologyRequest()
	}
}

export const nfcCardReader: CardReader = { opensSystemSheet: Platform.OS === "ios", readCard }
