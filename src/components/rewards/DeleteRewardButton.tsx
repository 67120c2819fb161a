import { type ReactElement, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"

type Props = { label: string; title: string; message: string; onDelete: () => Promise<void> }

/** A header button that deletes a gift or goal after a question. */
export function DeleteRewardButton({ label, title, message, onDelete }: Props): ReactElement {
	const { t } = useLocale()
	const [isConfirming, setIsConfirming] = useState(false)
	return (
		<>
			<IconButton
				icon="trash-outline"
				accessibilityLabel={label}
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmSheet
				isVisible={isConfirming}
				isDestructive
				title={t("rewards.deleteTitle", { title })}
				message={message}
				confirmLabel={t("common.delete")}
				onConfirm={onDelete}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
