import type { InboxEntry } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useContactBlock } from "../../hooks/chat/useContactBlock"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"
import { IconTile } from "../ui/Tile"

export function ThreadMenu({ entry }: { entry: InboxEntry }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { isBlockedByUser, setBlocked } = useContactBlock(entry)
	const [openSheetName, setOpenSheetName] = useState<"menu" | "block" | null>(null)

	function closeSheet(): void {
		setOpenSheetName(null)
	}

	function openReportForm(): void {
		closeSheet()
		navigation.navigate("ReportThread", { threadId: entry.threadId })
	}

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				accessibilityLabel={t("chat.thread.options")}
				onPress={() => setOpenSheetName("menu")}
			/>
			<Sheet isVisible={openSheetName === "menu"} title={entry.contactName} onClose={closeSheet}>
				<RowGroup variant="muted">
					<ListRow
						title={t("chat.report.action")}
						subtitle={t("chat.report.hint")}
						leading={<IconTile name="flag" tone="orange" />}
						onPress={openReportForm}
					/>
					{!isBlockedByUser && (
						<ListRow
							title={t("chat.block.action")}
							subtitle={t("chat.block.hint")}
							leading={<IconTile name="ban" tone="red" />}
							onPress={() => setOpenSheetName("block")}
						/>
					)}
				</RowGroup>
			</Sheet>
			<ConfirmSheet
				isVisible={openSheetName === "block"}
				isDestructive
				illustration="shield"
				title={t("chat.block.title", { name: entry.contactName })}
				message={t("chat.block.message")}
				confirmLabel={t("chat.block.confirm")}
				onConfirm={() => setBlocked(true)}
				onClose={closeSheet}
			/>
		</>
	)
}
