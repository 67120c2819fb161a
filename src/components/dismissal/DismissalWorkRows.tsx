import { queryDismissalQueue, type Translate } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

const MAX_COUNTED_GROUPS = 5

function formatWaitingCount(count: number, t: Translate): string {
	if (count === 0) return t("dismissal.queue.emptyTitle")
	return count < MAX_COUNTED_GROUPS
		? t("dismissal.queue.waiting", { count })
		: t("dismissal.queue.waitingAtLeast", { total: count })
}

export function DismissalWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isOfficer = permissions.includes("dismissal")
	const { data: groups } = useLiveQuery(
		isOfficer ? { ...queryDismissalQueue(schoolId), limit: MAX_COUNTED_GROUPS } : null,
	)
	if (!isOfficer) return null

	return (
		<RowGroup>
			<ListRow
				leading={<IllustrationTile name="automobile" />}
				title={t("dismissal.queue.workTitle")}
				subtitle={groups && formatWaitingCount(groups.length, t)}
				onPress={() => navigation.navigate("DismissalQueue")}
			/>
		</RowGroup>
	)
}
