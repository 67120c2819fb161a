import {
	DAY_MS,
	localizeText,
	queryUnsettledTopUps,
	type TopUp,
	topUpsCollection,
	type TopUpStatus,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { postParentWalletEntry } from "./ledger"
import { notifyAboutMoney } from "./notifyAboutMoney"
import type { PaymentVerification } from "./paymentVerifier"

const ABANDONED_CHECKOUT_MS = DAY_MS

function getNextStatus(topUp: TopUp, payment: PaymentVerification, now: Date): TopUpStatus {
	if (topUp.status === "verified") return "verified"
	switch (payment.status) {
		case "paid":
			// The client opens the checkout, so the amount that it paid is not trusted.
			return payment.amountMinor === topUp.amountMinor && payment.currency === topUp.currency
				? "verified"
				: "refused"
		case "pending":
		case "refused":
			return payment.status
		case "notFound":
			return now.getTime() - Date.parse(topUp.createdAt) >= ABANDONED_CHECKOUT_MS ? "cancelled" : topUp.status
		case "unavailable":
			return topUp.status
	}
}

async function creditTopUp(transaction: Transaction, topUp: TopUp): Promise<void> {
	await postParentWalletEntry(transaction, topUp, {
		type: "topup",
		amountMinor: topUp.amountMinor,
		refId: topUp.id,
		title: localizeText((t) => t("wallet.entries.types.topup")),
		subtitle: localizeText((t) => t("wallet.entries.cardPayment")),
		illustration: "creditCard",
	})
}

/** Fetches a top-up's status from the provider and stores it. A top-up is credited at most once. */
export async function settleTopUp(
	{ database, paymentVerifier }: ServerContext,
	topUpId: string,
): Promise<TopUpStatus> {
	const payment = await paymentVerifier.verifyPayment(topUpId)
	return database.runTransaction(async (transaction) => {
		const topUp = await transaction.get(topUpsCollection, topUpId)
		const status = getNextStatus(topUp, payment, transaction.now)
		if (status === topUp.status) return status

		transaction.update(topUpsCollection, topUpId, { status })
		if (status === "verified") {
			await creditTopUp(transaction, topUp)
			notifyAboutMoney(transaction, [topUp.payerId], "topUpVerified", topUp)
		}
		if (status === "refused") notifyAboutMoney(transaction, [topUp.payerId], "topUpRefused", topUp)
		return status
	})
}

export function settleTopUps(context: ServerContext): Promise<void> {
	return context.database.processEach(queryUnsettledTopUps(), ({ id }) => settleTopUp(context, id))
}
