import { purchasesOperations } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"

/** A keyboard-mode reader types the number into the focused field and presses Enter. */
export function CardNumberForm({
	onSubmit,
}: {
	onSubmit: (cardNumber: string) => Promise<void>
}): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({
		schema: purchasesOperations.findCardHolder.input,
		defaultValues: { cardNumber: "" },
		onSubmit: submitCardNumber,
	})

	function submitCardNumber({ cardNumber }: { cardNumber: string }): Promise<void> {
		// A reader would append the next card's number to any text that is left.
		form.reset()
		return onSubmit(cardNumber)
	}

	return (
		<Card>
			<TextField
				control={form.control}
				name="cardNumber"
				kind="code"
				label={t("purchases.reader.cardNumber")}
				hint={t("purchases.reader.cardNumberHint")}
				autoFocus
				returnKeyType="go"
				submitBehavior="submit"
				onSubmitEditing={form.submitForm}
			/>
			<Button
				label={t("common.next")}
				requiresNetwork
				isLoading={form.isSubmitting}
				onPress={form.submitForm}
			/>
		</Card>
	)
}
