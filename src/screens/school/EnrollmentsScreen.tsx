import type { Enrollment } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { DeclineEnrollmentSheet } from "../../components/school/DeclineEnrollmentSheet"
import { EnrollmentCard } from "../../components/school/EnrollmentCard"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { usePendingEnrollments } from "../../hooks/school/usePendingEnrollments"
import { useLocale } from "../../hooks/useLocale"

export function EnrollmentsScreen(): ReactElement {
	const { t } = useLocale()
	const enrollments = usePendingEnrollments()
	const [decliningEnrollment, setDecliningEnrollment] = useState<Enrollment | null>(null)

	function countRequestsByBirthDate(birthDate: string): number {
		return (enrollments.data ?? []).filter(({ child }) => child.birthDate === birthDate).length
	}

	return (
		<Screen title={t("school.enrollments.title")} isScrollable={false}>
			<PagedList
				result={enrollments}
				layout="cards"
				renderRow={(enrollment) => (
					<EnrollmentCard
						key={enrollment.id}
						enrollment={enrollment}
						sameBirthDateCount={countRequestsByBirthDate(enrollment.child.birthDate)}
						onDecline={setDecliningEnrollment}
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
				<DeclineEnrollmentSheet
					enrollment={decliningEnrollment}
					onClose={() => setDecliningEnrollment(null)}
				/>
			)}
		</Screen>
	)
}
