import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { GiftsSection } from "../../components/rewards/GiftsSection"
import { GoalCard } from "../../components/rewards/GoalCard"
import { RewardHistoryLinks } from "../../components/rewards/RewardHistoryLinks"
import { RewardsSkeleton } from "../../components/rewards/RewardsSkeleton"
import { StarPill } from "../../components/ui/Pill"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { Touchable } from "../../components/ui/Touchable"
import { theme } from "../../helpers/theme"
import { useOpenRewards } from "../../hooks/rewards/useOpenRewards"
import { useLocale } from "../../hooks/useLocale"

function ChildRewardsContent({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useOpenRewards(child.id)

	const balanceButton = (
		<Touchable
			accessibilityHint={t("rewards.history.stars")}
			onPress={() => navigation.navigate("StarHistory")}
			style={styles.balance}
		>
			<StarPill size="large" count={child.starBalance} />
		</Touchable>
	)

	return (
		<Screen
			title={t("rewards.title")}
			headerActions={balanceButton}
			offlineMessage={t("rewards.offlineMessage")}
		>
			<QueryView result={result} skeleton={<RewardsSkeleton />}>
				{({ gifts, goals }) => (
					<>
						{goals.map((goal) => (
							<GoalCard key={goal.id} goal={goal} starBalance={child.starBalance} />
						))}
						<GiftsSection gifts={gifts} child={child} emptyMessage={t("rewards.gifts.emptyChild")} />
						<RewardHistoryLinks />
					</>
				)}
			</QueryView>
		</Screen>
	)
}

export function ChildRewardsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("rewards.title")} skeleton={<RewardsSkeleton />}>
			{(child) => <ChildRewardsContent child={child} />}
		</SelectedChildGate>
	)
}

const styles = StyleSheet.create({ balance: { minHeight: theme.size.touchTarget, justifyContent: "center" } })
