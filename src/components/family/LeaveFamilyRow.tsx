import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"

export function LeaveFamilyRow(): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const [isConfirming, setIsConfirming] = useState(false)

	async function leaveFamily(): Promise<void> {
		await callFunction("leaveFamily", {})
		showSuccessToast(t("family.leaveFamily.left"))
	}

	return (
		<>
			<ListRow
				title={t("family.leaveFamily.action")}
				titleColor="red"
				leading={<IconTile name="log-out" tone="red" />}
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmSheet
				isVisible={isConfirming}
				illustration="houseWithGarden"
				title={t("family.leaveFamily.title")}
				message={t("family.leaveFamily.message")}
				confirmLabel={t("family.leaveFamily.action")}
				isDestructive
				onConfirm={leaveFamily}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
