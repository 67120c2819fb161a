import { onCall } from "firebase-functions/https"
import type { ReceiptVerification } from "../../functions/src/subscription/receiptVerifier"
import type { PaymentVerification } from "../../functions/src/wallet/paymentVerifier"
import type { FakeVerifiers } from "../fakes/server/fakeVerifiers"

type ResultRequest<Result> = { key: string; result: Result; delayMs: number }

/** Callables through which the fake checkout page and store sheet tell the fake verifiers what happened. */
export function createProviderCallables({
	paymentVerifier,
	receiptVerifier,
}: FakeVerifiers): Record<string, unknown> {
	return {
		setFakePaymentResult: onCall<ResultRequest<PaymentVerification>>(({ data }) =>
			paymentVerifier.setResult(data.key, data.result, data.delayMs),
		),
		setFakeReceiptResult: onCall<ResultRequest<ReceiptVerification>>(({ data }) =>
			receiptVerifier.setResult(data.key, data.result, data.delayMs),
		),
	}
}
