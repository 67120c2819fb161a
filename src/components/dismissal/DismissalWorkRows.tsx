import { queryDismissalQueue } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"

export function DismissalWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isOfficer = permissions.includes("dismissal")
	const groupCount = useRowCountText(isOfficer ? queryDismissalQueue(schoolId) : null)
	const summary = mapResult(groupCount, (countText) =>
		countText === null ? t("dismissal.queue.emptyTitle") : t("dismissal.queue.waiting", { countText }),
	)
	if (!isOfficer) return null

	return (
		<RowGroup>
			<SummaryRow
				illustration="automobile"
				title={t("dismissal.queue.workTitle")}
				summary={summary}
				hasPendingWork={Boolean(groupCount.data)}
				onPress={() => navigation.navigate("DismissalQueue")}
			/>
		</RowGroup>
	)
}
