import { querySchoolPayoutRequests } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

export function WalletWorkRows(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId, permissions } = useStaffUser()
	const isAdmin = permissions.includes("admin")
	const { data: countText } = useRowCountText(isAdmin ? querySchoolPayoutRequests(schoolId) : null)

	if (!isAdmin) return null
	return (
		<RowGroup>
			<ListRow
				title={t("wallet.office.title")}
				subtitle={countText ? t("wallet.office.waiting", { countText }) : t("wallet.office.workRow")}
				leading={<IllustrationTile name="dollarBanknote" />}
				onPress={() => navigation.navigate("SchoolOffice")}
			/>
		</RowGroup>
	)
}
