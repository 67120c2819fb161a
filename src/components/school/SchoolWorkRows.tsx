import { hasAccess } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"
import { EnrollmentRequestsRow, StaffRequestsRow } from "./RequestRows"

export function SchoolWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useStaffUser()
	const isAdmin = hasAccess(user, ["admin"])
	if (!hasAccess(user, ["admin", "teacher"])) return null

	return (
		<RowGroup>
			<EnrollmentRequestsRow />
			{isAdmin && <StaffRequestsRow />}
			{isAdmin && (
				<ListRow
					title={t("school.settings.title")}
					subtitle={t("school.settings.subtitle")}
					leading={<IllustrationTile name="school" />}
					onPress={() => navigation.navigate("SchoolSettings")}
				/>
			)}
		</RowGroup>
	)
}
