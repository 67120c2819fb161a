import { queryOverdueLoans } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"
import { IllustrationTile } from "../ui/Tile"

function LibrarianWorkRows(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: school } = useStaffSchool()
	const { today } = useDateFormat(school?.timeZone)
	const overdueCountText = useRowCountText(school ? queryOverdueLoans(school.id, today) : null)
	const overdueSummary = mapResult(overdueCountText, (countText) =>
		countText === null ? t("library.desk.overdueEmptyTitle") : t("library.work.overdueCount", { countText }),
	)

	return (
		<RowGroup>
			<ListRow
				leading={<IllustrationTile name="books" />}
				title={t("library.work.lend")}
				subtitle={t("library.work.lendHint")}
				onPress={() => navigation.navigate("LibraryDesk", { tab: "books" })}
			/>
			<SummaryRow
				illustration="alarmClock"
				title={t("library.work.overdue")}
				summary={overdueSummary}
				hasPendingWork={Boolean(overdueCountText.data)}
				onPress={() => navigation.navigate("LibraryDesk", { tab: "overdue" })}
			/>
		</RowGroup>
	)
}

export function LibraryWorkRows(): ReactElement | null {
	return useStaffUser().permissions.includes("librarian") ? <LibrarianWorkRows /> : null
}
