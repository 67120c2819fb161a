import { queryPendingStaff } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { usePendingEnrollments } from "../../hooks/school/usePendingEnrollments"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"

export function EnrollmentRequestsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: enrollments, hasNextPage } = usePendingEnrollments()

	function describeCount(count: number): string {
		if (count === 0) return t("school.enrollments.noneWaiting")
		return t("school.enrollments.waiting", { total: hasNextPage ? `${count}+` : count })
	}

	return (
		<ListRow
			title={t("school.enrollments.title")}
			subtitle={enrollments && describeCount(enrollments.length)}
			leading={<IllustrationTile name="backpack" />}
			onPress={() => navigation.navigate("Enrollments")}
		/>
	)
}

/** For administrators. */
export function StaffRequestsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const total = useLiveQuery(queryPendingStaff(useStaffUser().schoolId)).data?.length ?? 0
	return (
		<ListRow
			title={t("school.staff.title")}
			subtitle={total > 0 ? t("school.enrollments.waiting", { total }) : t("school.staff.subtitle")}
			leading={<IllustrationTile name="identificationCard" />}
			onPress={() => navigation.navigate("Staff")}
		/>
	)
}
