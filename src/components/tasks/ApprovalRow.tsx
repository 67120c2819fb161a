import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { QueueItem } from "../../hooks/tasks/useApprovals"
import { useQueueActions } from "../../hooks/tasks/useQueueActions"
import { useQueueItemDetails } from "../../hooks/tasks/useQueueItemDetails"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

// The item's fields are the props, because `useApprovalQueue` builds new item objects on each render.
type Props = QueueItem & { onDecline: (item: QueueItem) => void }

/** A task has one button, since it is rejected on its review screen. Other kinds get both decisions below the row. */
export const ApprovalRow = memo(function ApprovalRow({ onDecline, ...item }: Props): ReactElement {
	const { t, language } = useLocale()
	const { formatActionLabel } = useTaskText()
	const { approveItem, openItem } = useQueueActions()
	const { details, kindLabel, isExpired } = useQueueItemDetails(item)
	const title = item.title[language]
	const isTask = item.kind === "task"
	const approveProps = {
		accessibilityLabel: formatActionLabel(t("common.approve"), title),
		variant: "success",
		requiresNetwork: true,
		disabled: isExpired,
		onPress: () => approveItem(item),
	} as const

	return (
		<>
			<ListRow
				title={title}
				subtitle={
					<>
						<AppText size="small" color="textSecondary">
							{details}
						</AppText>
						{kindLabel !== null && (
							<Pill label={kindLabel} tone={item.kind === "purchase" ? "orange" : "violet"} />
						)}
					</>
				}
				leading={
					<View>
						<IllustrationTile name={item.illustration} />
						<View style={styles.avatar}>
							<Avatar person={{ name: item.childName, photoUrl: item.childPhotoUrl }} size={22} />
						</View>
					</View>
				}
				action={isTask && <IconButton {...approveProps} icon="checkmark" />}
				onPress={() => openItem(item)}
			/>
			{!isTask && (
				<Row gap="sm" style={styles.decisions}>
					<Button
						label={t("common.decline")}
						accessibilityLabel={formatActionLabel(t("common.decline"), title)}
						variant="muted"
						size="small"
						fill
						requiresNetwork
						disabled={isExpired}
						onPress={() => onDecline(item)}
					/>
					<Button {...approveProps} label={t("common.approve")} size="small" fill />
				</Row>
			)}
		</>
	)
})

const styles = StyleSheet.create({
	avatar: {
		position: "absolute",
		end: -6,
		bottom: -6,
		padding: 2,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surface,
	},
	decisions: { paddingBottom: theme.spacing.md },
})
