import { createMoneyTextSchema, type CurrencyCode, formatAmount, noteSchema } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import * as z from "zod"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { MoneyField } from "../form/MoneyField"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import { ErrorNotice } from "../ui/Notice"

export type AmountRequest = { requestId: string; amountMinor: number; note: string }

type Props = {
	currency: CurrencyCode
	suggestedAmounts: number[]
	submitLabel: string
	hint?: string
	hasNote?: boolean
	onSubmit: (request: AmountRequest) => Promise<void>
	/** Wraps or replaces the submit button. */
	renderSubmit?: (submitButton: ReactElement) => ReactNode
}

/** The content of a sheet that asks for an amount in the settlement currency. */
export function AmountForm({
	currency,
	suggestedAmounts,
	submitLabel,
	hint,
	hasNote = false,
	onSubmit,
	renderSubmit = (submitButton) => submitButton,
}: Props): ReactElement {
	const { t } = useLocale()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: z.object({ amountMinor: createMoneyTextSchema(currency), note: noteSchema }),
		defaultValues: { amountMinor: "", note: "" },
		// The same amount again is a retry; a different amount is a new request.
		onSubmit: (values) => onSubmit({ ...values, requestId: `${requestId}-${values.amountMinor}` }),
	})

	return (
		<>
			<MoneyField
				control={form.control}
				name="amountMinor"
				label={t("wallet.amount")}
				hint={hint}
				currency={currency}
			/>
			<Row gap="sm">
				{suggestedAmounts
					.map((amountMinor) => formatAmount(amountMinor, currency))
					.map((amountText) => (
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
			<ErrorNotice error={form.submitError} />
			{renderSubmit(
				<Button
					label={submitLabel}
					requiresNetwork
					isLoading={form.isSubmitting}
					onPress={form.submitForm}
				/>,
			)}
		</>
	)
}
