import { type ComponentProps, type ReactElement, useState } from "react"
import { Button } from "./Button"
import { ConfirmSheet } from "./ConfirmSheet"

type Props = Omit<ComponentProps<typeof Button>, "onPress"> & {
	/** The sheet's content. Its `confirmLabel` defaults to the button's label. */
	confirmation: Omit<
		ComponentProps<typeof ConfirmSheet>,
		"isVisible" | "confirmLabel" | "onConfirm" | "onClose"
	> & { confirmLabel?: string }
	onConfirm: () => unknown
}

/** A button that runs `onConfirm` after a confirmation sheet. */
export function ConfirmButton({ confirmation, onConfirm, ...buttonProps }: Props): ReactElement {
	const [isConfirming, setIsConfirming] = useState(false)

	return (
		<>
			<Button {...buttonProps} onPress={() => setIsConfirming(true)} />
			<ConfirmSheet
				confirmLabel={buttonProps.label}
				{...confirmation}
				isVisible={isConfirming}
				onConfirm={onConfirm}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
