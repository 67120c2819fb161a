import { queryPendingStaff } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { usePendingEnrollments } from "../../hooks/school/usePendingEnrollments"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { SummaryRow } from "../ui/SummaryRow"

export function EnrollmentRequestsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const enrollments = usePendingEnrollments()

	function describeCount(count: number): string {
		if (count === 0) return t("school.enrollments.noneWaiting")
		return t("school.enrollments.waiting", { total: enrollments.hasNextPage ? `${count}+` : count })
	}

	return (
		<SummaryRow
			illustration="backpack"
			title={t("school.enrollments.title")}
			summary={mapResult(enrollments, ({ length }) => describeCount(length))}
			hasPendingWork={Boolean(enrollments.data?.length)}
			onPress={() => navigation.navigate("Enrollments")}
		/>
	)
}

/** For administrators. */
export function StaffRequestsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const requests = useLiveQuery(queryPendingStaff(useStaffUser().schoolId))
	const summary = mapResult(requests, ({ length: total }) =>
		total > 0 ? t("school.enrollments.waiting", { total }) : t("school.staff.subtitle"),
	)
	return (
		<SummaryRow
			illustration="identificationCard"
			title={t("school.staff.title")}
			summary={summary}
			hasPendingWork={Boolean(requests.data?.length)}
			onPress={() => navigation.navigate("Staff")}
		/>
	)
}
