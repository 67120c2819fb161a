import type { CurrencyCode } from "../common/money"
import type { ParentWallet } from "../wallet/ledger"
import type { Child } from "./child"

/** Sums a family's parent wallets, child wallets and savings, for each currency in which it holds money. */
export function getFamilyBalances(
	parentWallets: Pick<ParentWallet, "currency" | "balanceMinor">[],
	children: Pick<Child, "currency" | "walletMinor" | "savingsMinor">[],
): Map<CurrencyCode, number> {
	const childAccounts = children.map(({ currency, walletMinor, savingsMinor }) => ({
		currency,
		balanceMinor: walletMinor + savingsMinor,
	}))
	const totalsByCurrency = new Map<CurrencyCode, number>()
	for (const { currency, balanceMinor } of [...parentWallets, ...childAccounts]) {
		if (balanceMinor > 0) totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + balanceMinor)
	}
	return totalsByCurrency
}
