import { isPendingStaff, joinDetails, querySchoolStaff, type User } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { Avatar } from "../../components/ui/Avatar"
import { ListRow } from "../../components/ui/ListRow"
import { PagedList } from "../../components/ui/PagedList"
import { Pill } from "../../components/ui/Pill"
import { Screen } from "../../components/ui/Screen"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

const StaffRow = memo(function StaffRow({ member }: { member: User }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const permissionNames = member.permissions.map((permission) => t(`school.permissions.${permission}`))
	const separator = t("common.listSeparator")
	const accessText = joinDetails(permissionNames.join(separator), member.grades.join(separator))

	return (
		<ListRow
			title={member.name}
			subtitle={isPendingStaff(member) ? member.email : accessText}
			leading={<Avatar person={member} />}
			trailing={isPendingStaff(member) && <Pill tone="orange" icon="time" label={t("school.staff.review")} />}
			onPress={() => navigation.navigate("StaffMember", { userId: member.id })}
		/>
	)
})

export function StaffScreen(): ReactElement {
	const { t } = useLocale()
	const staff = mapResult(useLiveQuery(querySchoolStaff(useStaffUser().schoolId)), (members) => [
		...members.filter(isPendingStaff),
		...members.filter((member) => !isPendingStaff(member)),
	])

	return (
		<Screen title={t("school.staff.title")} isScrollable={false}>
			<PagedList
				result={staff}
				// The list always holds the administrator who reads it.
				empty={null}
				getSectionTitle={(member) =>
					t(isPendingStaff(member) ? "school.staff.pending" : "school.staff.approved")
				}
				renderRow={(member) => <StaffRow member={member} />}
			/>
		</Screen>
	)
}
