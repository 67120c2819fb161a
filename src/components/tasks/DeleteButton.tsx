import { type ReactElement, useState } from "react"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"

type Props = { label: string; title: string; message: string; onDelete: () => Promise<void> }

/** A header button that asks before it deletes. */
export function DeleteButton({ label, title, message, onDelete }: Props): ReactElement {
	const [isConfirming, setIsConfirming] = useState(false)
	return (
		<>
			<IconButton icon="trash-outline" accessibilityLabel={label} onPress={() => setIsConfirming(true)} />
			<ConfirmSheet
				isVisible={isConfirming}
				isDestructive
				illustration="wastebasket"
				title={title}
				message={message}
				confirmLabel={label}
				onConfirm={onDelete}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
