import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { type QueueItem, useApprovalCount, useApprovalQueue } from "../../hooks/tasks/useApprovals"
import { useQueueActions } from "../../hooks/tasks/useQueueActions"
import { useQueueItemDetails } from "../../hooks/tasks/useQueueItemDetails"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"

/** The visible row and the one that replaces it. */
const LOADED_ROW_COUNT = 2

function FirstItem({ item }: { item: QueueItem }): ReactElement {
	const { t, language } = useLocale()
	const { formatActionLabel } = useTaskText()
	const { approveItem, openItem } = useQueueActions()
	const { details, kindLabel, isExpired } = useQueueItemDetails(item)
	const isNarrow = useIsNarrow()
	const title = item.title[language]

	return (
		<Row gap="sm">
			<Touchable onPress={() => openItem(item)} style={styles.item}>
				{!isNarrow && <IllustrationTile name={item.illustration} size={44} />}
				<Column fill>
					<AppText bold color="textInverse" numberOfLines={2}>
						{title}
					</AppText>
					<AppText size="small" color="textInverseSecondary" numberOfLines={2}>
						{details}
					</AppText>
					{kindLabel !== null && (
						<AppText bold size="small" color="starProgress">
							{kindLabel}
						</AppText>
					)}
				</Column>
			</Touchable>
			<Button
				label={t("common.approve")}
				accessibilityLabel={formatActionLabel(t("common.approve"), title)}
				variant="surface"
				size="small"
				requiresNetwork
				disabled={isExpired}
				onPress={() => approveItem(item)}
			/>
		</Row>
	)
}

/** The head of the approval queue, for the dashboard. It renders nothing while nothing is waiting. */
export function ApprovalQueueCard(): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const totalCount = useApprovalCount()
	const result = useApprovalQueue({ pageSize: LOADED_ROW_COUNT })

	if (totalCount === 0) return null
	return (
		<QueryView result={result} isCompact skeleton={<SkeletonBlock height={104} />}>
			{([item]) =>
				item && (
					<HeroCard style={styles.card}>
						<Row justify="space-between" style={styles.header}>
							<AppText role="heading" size="small" color="textInverseSecondary">
								{t("tasks.queue.title")}
							</AppText>
							{totalCount > 1 && (
								<Touchable onPress={() => navigation.navigate("ApprovalQueue")} style={styles.seeAll}>
									<AppText bold size="small" color="textInverse">
										{t("tasks.queue.seeAll", { totalCount })}
									</AppText>
									<Icon name="chevron-forward" size={16} color="textInverse" />
								</Touchable>
							)}
						</Row>
						<FirstItem key={item.id} item={item} />
					</HeroCard>
				)
			}
		</QueryView>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingTop: 0, paddingBottom: theme.spacing.lg, paddingHorizontal: theme.spacing.lg },
	header: { minHeight: theme.size.touchTarget },
	seeAll: {
		minHeight: theme.size.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
	},
	item: { flex: 1, flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
})
