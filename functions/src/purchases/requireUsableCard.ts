import { AppError, type StoreAccount } from "@najma/domain"

/** Throws unless `account` holds `cardNumber` and the card is not frozen. */
export function requireUsableCard(
	account: StoreAccount | null,
	cardNumber: string,
): asserts account is StoreAccount {
	if (account?.cardNumber !== cardNumber)
		throw new AppError("card-unknown", "cardNumber matches no store account")
	if (account.isCardFrozen) throw new AppError("card-frozen", `childId=${account.id}: the card is frozen`)
}
