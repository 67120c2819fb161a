import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useRecentPickups } from "../../hooks/dismissal/usePickups"
import { useLocale } from "../../hooks/useLocale"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { PickupHistoryRow } from "./PickupHistoryRow"

export function RecentPickups(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<QueryView result={useRecentPickups()} isCompact empty={null}>
			{(groups) => (
				<>
					<SectionHeader
						title={t("dismissal.history.recent")}
						action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("PickupHistory") }}
					/>
					<RowGroup>
						{groups.map((group) => (
							<PickupHistoryRow key={group.id} group={group} />
						))}
					</RowGroup>
				</>
			)}
		</QueryView>
	)
}
