import { type ReactElement, useState } from "react"
import { ConfirmSheet } from "./ConfirmSheet"
import { IconButton } from "./IconButton"

export type Deletion = { label: string; title: string; message: string; onDelete: () => Promise<void> }

/** A header button that asks before it deletes. */
export function DeleteButton({ label, title, message, onDelete }: Deletion): ReactElement {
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
