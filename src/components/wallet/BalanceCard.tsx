import {
	convertMoney,
	type CurrencyCode,
	formatAmount,
	formatMoney,
	getCurrencySymbol,
	type IllustrationName,
} from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useLanguage } from "../../hooks/useLocale"
import { useDisplayCurrency, useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"

type Props = {
	label: string
	balanceMinor: number
	currency: CurrencyCode
	illustration: IllustrationName
	children: ReactNode
}

/** The longest unconverted amount, such as "999.00", that fits a 320-point screen at the display size. */
const MAX_DISPLAY_SIZE_LENGTH = 6

/** A balance in the display currency. A converted balance has the exact one below it. */
export function BalanceCard({ label, balanceMinor, currency, illustration, children }: Props): ReactElement {
	const language = useLanguage()
	const formatDisplayMoney = useMoneyFormat()
	const displayCurrency = useDisplayCurrency(currency)
	const isConverted = displayCurrency !== currency
	const amountText = formatAmount(convertMoney(balanceMinor, currency, displayCurrency), displayCurrency)

	function renderAffix(text: string): ReactElement {
		return (
			<AppText bold size="subtitle" color="textInverse" style={styles.affix}>
				{text}
			</AppText>
		)
	}

	const symbol = renderAffix(getCurrencySymbol(displayCurrency, language))
	return (
		<HeroCard>
			<Row>
				<Column fill accessible aria-label={`${label}: ${formatDisplayMoney(balanceMinor, currency)}`}>
					<AppText size="small" color="textInverseSecondary">
						{label}
					</AppText>
					<Row gap="sm" align="baseline">
						{isConverted && renderAffix("≈")}
						{language === "en" && symbol}
						<AppText
							bold
							size={isConverted || amountText.length > MAX_DISPLAY_SIZE_LENGTH ? "headline" : "display"}
							color="textInverse"
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{amountText}
						</AppText>
						{language === "ar" && symbol}
					</Row>
					{isConverted && (
						<AppText size="small" color="textInverseSecondary">
							{formatMoney(balanceMinor, currency, language)}
						</AppText>
					)}
				</Column>
				<Illustration name={illustration} size={64} />
			</Row>
			{children}
		</HeroCard>
	)
}

const styles = StyleSheet.create({ affix: { flexShrink: 0 } })
