import { type Enrollment, operations } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { FormSheet } from "../../components/form/FormSheet"
import { TextField } from "../../components/form/TextField"
import { EnrollmentCard } from "../../components/school/EnrollmentCard"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { usePendingEnrollments } from "../../hooks/school/usePendingEnrollments"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

function DeclineSheet({
	enrollment,
	onClose,
}: {
	enrollment: Enrollment
	onClose: () => void
}): ReactElement {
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

export function EnrollmentsScreen(): ReactElement {
	const { t } = useLocale()
	const enrollments = usePendingEnrollments()
	const [decliningEnrollment, setDecliningEnrollment] = useState<Enrollment | null>(null)

	return (
		<Screen title={t("school.enrollments.title")} isScrollable={false}>
			<PagedList
				result={enrollments}
				layout="cards"
				renderRow={(enrollment) => (
					<EnrollmentCard
						key={enrollment.id}
						enrollment={enrollment}
						pendingCount={enrollments.data?.length ?? 0}
						onDecline={() => setDecliningEnrollment(enrollment)}
					/>
				)}
				empty={
					<EmptyState
						illustration="backpack"
						satellites={["checkMarkButton", "school"]}
						title={t("school.enrollments.emptyTitle")}
						message={t("school.enrollments.emptyMessage")}
					/>
				}
			/>
			{decliningEnrollment && (
				<DeclineSheet enrollment={decliningEnrollment} onClose={() => setDecliningEnrollment(null)} />
			)}
		</Screen>
	)
}
