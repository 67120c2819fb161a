import { querySchoolPayoutRequests } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

export function WalletWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const { data: requests = [], hasNextPage } = usePagedQuery(
		isAdmin ? querySchoolPayoutRequests(schoolId) : null,
	)

	function getSubtitle(): string {
		if (hasNextPage) return t("wallet.office.waitingMany", { limit: requests.length })
		return requests.length > 0
			? t("wallet.office.waiting", { count: requests.length })
			: t("wallet.office.workRow")
	}

	if (!isAdmin) return null
	return (
		<RowGroup>
			<ListRow
				title={t("wallet.office.title")}
				subtitle={getSubtitle()}
				leading={<IllustrationTile name="dollarBanknote" />}
				onPress={() => navigation.navigate("SchoolOffice")}
			/>
		</RowGroup>
	)
}
