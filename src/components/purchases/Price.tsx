import type { CurrencyCode } from "@najma/domain"
import type { ComponentProps, ReactElement } from "react"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"

type Props = ComponentProps<typeof AppText> & { amountMinor: number; currency: CurrencyCode }

export function Price({ amountMinor, currency, ...textProps }: Props): ReactElement {
	const formatDisplayMoney = useMoneyFormat()
	return (
		<AppText bold {...textProps}>
			{formatDisplayMoney(amountMinor, currency)}
		</AppText>
	)
}
