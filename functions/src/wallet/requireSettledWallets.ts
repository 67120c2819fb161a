import { AppError, queryAnyFamilyPayoutRequest, queryAnyFamilyPendingTopUp } from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"

/** A requested payout and a pending top-up are in no balance, so an owner who left would lose them with no warning. */
export async function requireSettledWallets(reader: DocumentReader, familyId: string): Promise<void> {
	const [[payout], [topUp]] = await Promise.all([
		reader.list(queryAnyFamilyPayoutRequest(familyId)),
		reader.list(queryAnyFamilyPendingTopUp(familyId)),
	])
	if (payout)
		throw new AppError("payout-not-collected", `familyId=${familyId} has open payoutId=${payout.id}`)
	if (topUp) throw new AppError("top-up-not-settled", `familyId=${familyId} has pending topUpId=${topUp.id}`)
}
