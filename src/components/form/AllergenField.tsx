import { ALLERGENS } from "@najma/domain"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "./ChipField"
import type { FieldBinding } from "./Field"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & { label: string; hint?: string }

export function AllergenField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	return (
		<ChipField
			{...props}
			options={ALLERGENS.map((value) => ({ value, label: t(`common.allergens.${value}`) }))}
		/>
	)
}
