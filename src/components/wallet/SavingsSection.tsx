import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useSavingsGoal } from "../../hooks/wallet/useSavingsGoal"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SkeletonRows } from "../ui/Skeleton"
import { IllustrationTile } from "../ui/Tile"
import { SavingsGoalCard } from "./SavingsGoalCard"

/** The child's savings goal, or an invitation to start one. A guardian only views it. */
export function SavingsSection({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const canManage = useCurrentUser().role !== "guardian"
	const goalResult = useSavingsGoal(child)

	const invitation = canManage && (
		<RowGroup>
			<ListRow
				title={t("wallet.savings.emptyTitle")}
				subtitle={t("wallet.savings.emptyMessage")}
				leading={<IllustrationTile name="bullseye" />}
				onPress={() => navigation.navigate("SavingsGoal")}
			/>
		</RowGroup>
	)
	return (
		<QueryView isCompact result={goalResult} skeleton={<SkeletonRows rowCount={1} />}>
			{(goal) => (goal ? <SavingsGoalCard child={child} goal={goal} canManage={canManage} /> : invitation)}
		</QueryView>
	)
}
