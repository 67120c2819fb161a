import {
	createMoneyTextSchema,
	type CurrencyCode,
	formatAmount,
	formatMoney,
	noteSchema,
} from "@najma/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { FormSheet } from "../form/FormSheet"
import { MoneyField } from "../form/MoneyField"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import type { SheetProps } from "../ui/Sheet"

export type AmountRequest = { requestId: string; amountMinor: number; note: string }

type Props = Omit<SheetProps, "isVisible"> & {
	currency: CurrencyCode
	suggestedAmounts: number[]
	submitLabel: string
	/** The balance that the amount comes from. */
	availableMinor?: number
	hasNote?: boolean
	onSubmit: (request: AmountRequest) => Promise<void>
}

/** Asks for an amount in the settlement currency. It is open while mounted, and shows `children` above the field. */
export function AmountSheet({
	currency,
	suggestedAmounts,
	availableMinor,
	hasNote = false,
	onSubmit,
	children,
	...sheetProps
}: Props): ReactElement {
	const { t, language } = useLocale()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: z.object({ amountMinor: createMoneyTextSchema(currency), note: noteSchema }),
		defaultValues: { amountMinor: "", note: "" },
		onSubmit: (values) => onSubmit({ ...values, requestId }),
	})
	const suggestedTexts = suggestedAmounts.map((amountMinor) => formatAmount(amountMinor, currency))
	const hint =
		availableMinor === undefined
			? undefined
			: t("wallet.available", { amount: formatMoney(availableMinor, currency, language) })

	return (
		<FormSheet {...sheetProps} form={form}>
			{children}
			<MoneyField
				control={form.control}
				name="amountMinor"
				label={t("wallet.amount")}
				hint={hint}
				currency={currency}
			/>
			<Row gap="sm">
				{suggestedTexts.map((amountText) => (
					<Button
						key={amountText}
						fill
						label={amountText}
						variant="muted"
						size="small"
						onPress={() => form.setValue("amountMinor", amountText, { shouldValidate: true })}
					/>
				))}
			</Row>
			{hasNote && <TextField control={form.control} name="note" label={t("wallet.transfer.note")} />}
		</FormSheet>
	)
}
