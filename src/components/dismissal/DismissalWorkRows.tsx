import { queryDismissalQueue } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

export function DismissalWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isOfficer = permissions.includes("dismissal")
	const { data: summary } = mapResult(
		useRowCountText(isOfficer ? queryDismissalQueue(schoolId) : null),
		(total) => (total === null ? t("dismissal.queue.emptyTitle") : t("dismissal.queue.waiting", { total })),
	)
	if (!isOfficer) return null

	return (
		<RowGroup>
			<ListRow
				leading={<IllustrationTile name="automobile" />}
				title={t("dismissal.queue.workTitle")}
				subtitle={summary}
				onPress={() => navigation.navigate("DismissalQueue")}
			/>
		</RowGroup>
	)
}
