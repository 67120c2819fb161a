import { convertMoney, type CurrencyCode, formatAmount } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useDisplayCurrency, useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"

type Props = { amountMinor: number; currency: CurrencyCode }

/** A credit ("+10.00") or debit ("−3.50") in the display currency. */
export function SignedAmount({ amountMinor, currency }: Props): ReactElement {
	const formatDisplayMoney = useMoneyFormat()
	const displayCurrency = useDisplayCurrency(currency)
	const isCredit = amountMinor > 0
	const magnitude = formatAmount(
		convertMoney(Math.abs(amountMinor), currency, displayCurrency),
		displayCurrency,
	)

	return (
		<AppText
			bold
			color={isCredit ? "green" : "text"}
			aria-label={formatDisplayMoney(amountMinor, currency)}
			style={styles.amount}
		>
			{`${displayCurrency === currency ? "" : "≈ "}${isCredit ? "+" : "−"}${magnitude}`}
		</AppText>
	)
}

const styles = StyleSheet.create({ amount: { flexShrink: 0 } })
