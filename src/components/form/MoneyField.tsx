import { type CurrencyCode, formatAmount, getCurrencySymbol } from "@najma/domain"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useLanguage } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import type { FieldBinding } from "./Field"
import { TextField } from "./TextField"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & {
	label: string
	hint?: string
	currency: CurrencyCode
}

/** An amount in the settlement currency. Its schema is `createMoneyTextSchema(currency)`. */
export function MoneyField<Input extends FieldValues, Output>({
	currency,
	...fieldProps
}: Props<Input, Output>): ReactElement {
	const language = useLanguage()
	return (
		<TextField
			{...fieldProps}
			kind="decimal"
			placeholder={formatAmount(0, currency)}
			trailing={
				<AppText bold color="textSecondary">
					{getCurrencySymbol(currency, language)}
				</AppText>
			}
		/>
	)
}
