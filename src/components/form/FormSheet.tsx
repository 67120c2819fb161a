import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import type { ZodForm } from "../../hooks/useZodForm"
import { Button } from "../ui/Button"
import { Column } from "../ui/Layout"
import { ErrorNotice } from "../ui/Notice"
import { Sheet, type SheetProps } from "../ui/Sheet"

type Props<Input extends FieldValues, Output> = Omit<SheetProps, "isVisible"> & {
	form: ZodForm<Input, Output>
	submitLabel: string
	/** Pass false when submitting only fills another form. */
	requiresNetwork?: boolean
}

/** A short form in a sheet, open while mounted. Once the form holds input, only Cancel closes it. */
export function FormSheet<Input extends FieldValues, Output>({
	form,
	submitLabel,
	requiresNetwork = true,
	onClose,
	children,
	...sheetProps
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const { isDirty } = form.formState

	function closeIfUnchanged(): void {
		if (!isDirty) onClose()
	}

	return (
		<Sheet {...sheetProps} isVisible onClose={closeIfUnchanged}>
			{children}
			<ErrorNotice error={form.submitError} />
			<Column gap="xs">
				<Button
					label={submitLabel}
					requiresNetwork={requiresNetwork}
					isLoading={form.isSubmitting}
					onPress={form.submitForm}
				/>
				<Button label={t("common.cancel")} variant="plain" onPress={onClose} />
			</Column>
		</Sheet>
	)
}
