import type { LocalizedText } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useLocale } from "../../../hooks/useLocale"
import type { ZodForm } from "../../../hooks/useZodForm"
import { FormSheet } from "../../form/FormSheet"
import { NameFields } from "./NameFields"

type Props<Input extends { name: LocalizedText }, Output> = {
	form: ZodForm<Input, Output>
	title: string
	onClose: () => void
	/** The fields below the name. */
	children?: ReactNode
}

/** The editor of one row of a NamedItemList. Submitting changes only the enclosing form, so it works offline. */
export function NamedItemSheet<Input extends { name: LocalizedText }, Output>({
	form,
	children,
	...sheetProps
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()

	return (
		<FormSheet {...sheetProps} form={form} requiresNetwork={false} submitLabel={t("common.done")}>
			<NameFields control={form.control} />
			{children}
		</FormSheet>
	)
}
