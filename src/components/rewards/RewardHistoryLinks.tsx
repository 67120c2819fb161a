import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { IllustrationTile } from "../ui/Tile"

const LINKS = [
	{ screenName: "StarHistory", titleKey: "rewards.history.stars", illustration: "star" },
	{ screenName: "GiftHistory", titleKey: "rewards.history.gifts", illustration: "wrappedGift" },
	{ screenName: "GoalHistory", titleKey: "rewards.history.goals", illustration: "trophy" },
] as const

export function RewardHistoryLinks(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<>
			<SectionHeader title={t("rewards.history.title")} />
			<RowGroup>
				{LINKS.map(({ screenName, titleKey, illustration }) => (
					<ListRow
						key={screenName}
						title={t(titleKey)}
						leading={<IllustrationTile name={illustration} size={40} />}
						onPress={() => navigation.navigate(screenName)}
					/>
				))}
			</RowGroup>
		</>
	)
}
