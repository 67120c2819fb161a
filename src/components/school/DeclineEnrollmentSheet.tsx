import { type Enrollment, operations } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { FormSheet } from "../form/FormSheet"
import { TextField } from "../form/TextField"

type Props = { enrollment: Enrollment; onClose: () => void }

export function DeclineEnrollmentSheet({ enrollment, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: operations.declineEnrollment.input,
		defaultValues: { childId: enrollment.childId, note: "" },
		async onSubmit(values) {
			await callFunction("declineEnrollment", values)
			showSuccessToast(t("school.staff.declinedToast"))
			onClose()
		},
	})

	return (
		<FormSheet
			form={form}
			title={t("school.enrollments.declineTitle", { name: enrollment.child.name })}
			message={t("school.enrollments.declineMessage")}
			submitLabel={t("school.enrollments.declineConfirm")}
			onClose={onClose}
		>
			<TextField control={form.control} name="note" label={t("school.enrollments.declineNote")} multiline />
		</FormSheet>
	)
}
