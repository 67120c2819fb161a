import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { GiftsSection } from "../../components/rewards/GiftsSection"
import { GoalCard } from "../../components/rewards/GoalCard"
import { RewardHistoryLinks } from "../../components/rewards/RewardHistoryLinks"
import { RewardRequests } from "../../components/rewards/RewardRequests"
import { RewardsSkeleton } from "../../components/rewards/RewardsSkeleton"
import { StarBalanceCard } from "../../components/rewards/StarBalanceCard"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Row } from "../../components/ui/Layout"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useOpenRewards } from "../../hooks/rewards/useOpenRewards"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

function RewardsContent({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const result = useOpenRewards(child.id)

	const footer = isOwner && (
		<Row gap="sm" align="stretch">
			<Button
				fill
				variant="surface"
				label={t("rewards.goals.new")}
				onPress={() => navigation.navigate("NewGoal")}
			/>
			<Button fill label={t("rewards.gifts.new")} onPress={() => navigation.navigate("NewGift")} />
		</Row>
	)

	return (
		<Screen title={t("rewards.title")} footer={footer}>
			<ChildPicker />
			<StarBalanceCard child={child} onPress={() => navigation.navigate("StarHistory")} />
			<QueryView result={result} skeleton={<RewardsSkeleton />}>
				{({ gifts, goals }) => (
					<>
						{isOwner && <RewardRequests child={child} gifts={gifts} goals={goals} />}
						<SectionHeader title={t("rewards.goals.title")} />
						{goals.map((goal) => (
							<GoalCard key={goal.id} goal={goal} starBalance={child.starBalance} />
						))}
						{goals.length === 0 && (
							<EmptyState
								isCompact
								illustration="bullseye"
								title={t("rewards.goals.emptyTitle")}
								message={t(isOwner ? "rewards.goals.emptyOwner" : "rewards.goals.emptyGuardian")}
							/>
						)}
						<GiftsSection
							gifts={gifts}
							child={child}
							emptyMessage={t(isOwner ? "rewards.gifts.emptyOwner" : "rewards.gifts.emptyGuardian")}
						/>
						<RewardHistoryLinks />
					</>
				)}
			</QueryView>
		</Screen>
	)
}

export function RewardsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("rewards.title")} skeleton={<RewardsSkeleton />}>
			{(child) => <RewardsContent child={child} />}
		</SelectedChildGate>
	)
}
