import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import type {
	ReceiptVerification,
	ReceiptVerifier,
} from "../../../functions/src/subscription/receiptVerifier"
import type { PaymentVerification, PaymentVerifier } from "../../../functions/src/wallet/paymentVerifier"

/** Sets what the provider answers for `key`. For the first `delayMs` of real time it answers "pending". */
type SetResult<Result> = (key: string, result: Result, delayMs?: number) => void

export type FakeVerifiers = {
	paymentVerifier: PaymentVerifier & { setResult: SetResult<PaymentVerification> }
	receiptVerifier: ReceiptVerifier & { setResult: SetResult<ReceiptVerification> }
}

type ResultStore<Result> = {
	setResult: SetResult<Result>
	getResult: (key: string) => Promise<Result | { status: "pending" }>
}

function createResultStore<Result>(directory: string, defaultResult: Result): ResultStore<Result> {
	function getFilePath(key: string): string {
		return path.join(directory, `${createHash("sha256").update(key).digest("hex")}.json`)
	}

	return {
		setResult(key, result, delayMs = 0) {
			mkdirSync(directory, { recursive: true })
			writeFileSync(getFilePath(key), JSON.stringify({ result, readyAtMs: Date.now() + delayMs }))
		},
		async getResult(key) {
			if (!existsSync(getFilePath(key))) return defaultResult
			const record = JSON.parse(readFileSync(getFilePath(key), "utf8")) as {
				result: Result
				readyAtMs: number
			}
			return Date.now() < record.readyAtMs ? { status: "pending" } : record.result
		},
	}
}

/** Results are files in `directory`, because the emulator, the scheduled jobs and the seed are separate processes. */
export function createFakeVerifiers(directory: string): FakeVerifiers {
	const payments = createResultStore<PaymentVerification>(path.join(directory, "cards"), {
		status: "notFound",
	})
	const receipts = createResultStore<ReceiptVerification>(path.join(directory, "receipts"), {
		status: "refused",
	})
	return {
		paymentVerifier: { verifyPayment: payments.getResult, setResult: payments.setResult },
		receiptVerifier: { verifyReceipt: receipts.getResult, setResult: receipts.setResult },
	}
}
