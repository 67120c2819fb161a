import type { Child, SavingsGoal } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"
import { SavingsGoalCard } from "./SavingsGoalCard"

type Props = { child: Child; goal: SavingsGoal | null }

/** The child's savings goal, or an invitation to start one. A guardian only views it. */
export function SavingsSection({ child, goal }: Props): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const canManage = useCurrentUser().role !== "guardian"

	if (goal) return <SavingsGoalCard child={child} goal={goal} canManage={canManage} />
	if (!canManage) return null
	return (
		<RowGroup>
			<ListRow
				title={t("wallet.savings.emptyTitle")}
				subtitle={t("wallet.savings.emptyMessage")}
				leading={<IllustrationTile name="bullseye" />}
				onPress={() => navigation.navigate("SavingsGoal")}
			/>
		</RowGroup>
	)
}
