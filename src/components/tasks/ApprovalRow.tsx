import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { QueueItem } from "../../hooks/tasks/useApprovals"
import { useQueueActions } from "../../hooks/tasks/useQueueActions"
import { useQueueItemDetails } from "../../hooks/tasks/useQueueItemDetails"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

export function ApprovalRow({ item, onDecline }: { item: QueueItem; onDecline: () => void }): ReactElement {
	const { t, language } = useLocale()
	const { formatActionLabel } = useTaskText()
	const { approveItem, openItem } = useQueueActions()
	const { details, countdown, isExpired } = useQueueItemDetails(item)
	const title = item.title[language]

	return (
		<ListRow
			title={title}
			subtitle={
				<>
					<AppText size="small" color="textSecondary">
						{details}
					</AppText>
					{countdown !== null && <Pill label={countdown} tone={isExpired ? "red" : "orange"} icon="time" />}
				</>
			}
			leading={
				<View>
					<IllustrationTile name={item.illustration} />
					<View style={styles.avatar}>
						<Avatar person={item.child} size={22} />
					</View>
				</View>
			}
			action={
				<>
					{item.kind !== "task" && (
						<IconButton
							icon="close"
							variant="muted"
							accessibilityLabel={formatActionLabel(t("common.decline"), title)}
							requiresNetwork
							disabled={isExpired}
							onPress={onDecline}
						/>
					)}
					<IconButton
						icon="checkmark"
						variant="success"
						accessibilityLabel={formatActionLabel(t("common.approve"), title)}
						requiresNetwork
						disabled={isExpired}
						onPress={() => approveItem(item)}
					/>
				</>
			}
			onPress={() => openItem(item)}
		/>
	)
}

const styles = StyleSheet.create({
	avatar: {
		position: "absolute",
		end: -6,
		bottom: -6,
		padding: 2,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surface,
	},
})
