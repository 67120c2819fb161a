import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import type { ZodForm } from "../../hooks/useZodForm"
import { Button } from "../ui/Button"
import { ErrorNotice } from "../ui/Notice"
import { Screen, type ScreenProps } from "../ui/Screen"
import { DiscardGuard } from "./DiscardGuard"

type Props<Input extends FieldValues, Output> = Pick<ScreenProps, "title" | "headerActions" | "children"> & {
	form: ZodForm<Input, Output>
	submitLabel: string
	/** Pass false for input that is quick to type again, such as a sign-in. */
	confirmsDiscard?: boolean
}

/** A screen that is one form, with its submit button, its error and a question before input is discarded. */
export function FormScreen<Input extends FieldValues, Output>({
	form,
	submitLabel,
	confirmsDiscard = true,
	children,
	...screenProps
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const footer = (
		<>
			<ErrorNotice error={form.submitError} />
			<Button label={submitLabel} requiresNetwork isLoading={form.isSubmitting} onPress={form.submitForm} />
		</>
	)
	return (
		<Screen {...screenProps} footer={footer} offlineMessage={t("common.offline.needsConnection")}>
			{children}
			<DiscardGuard hasUnsavedChanges={form.formState.isDirty && confirmsDiscard && !form.isSubmitting} />
		</Screen>
	)
}
