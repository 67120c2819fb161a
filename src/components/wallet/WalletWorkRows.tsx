import { querySchoolPayoutRequests } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"

export function WalletWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const requestCount = useRowCountText(isAdmin ? querySchoolPayoutRequests(schoolId) : null)
	const summary = mapResult(requestCount, (countText) =>
		countText ? t("wallet.office.waiting", { countText }) : t("wallet.office.workRow"),
	)

	if (!isAdmin) return null
	return (
		<RowGroup>
			<SummaryRow
				illustration="dollarBanknote"
				title={t("wallet.office.title")}
				summary={summary}
				hasPendingWork={Boolean(requestCount.data)}
				onPress={() => navigation.navigate("SchoolOffice")}
			/>
		</RowGroup>
	)
}
