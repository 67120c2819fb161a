import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "./Button"
import { Column } from "./Layout"
import { Sheet, type SheetProps } from "./Sheet"

type Props = SheetProps & {
	confirmLabel: string
	cancelLabel?: string
	isDestructive?: boolean
	/** The sheet closes when this resolves, and stays open when it throws. */
	onConfirm: () => unknown
}

export function ConfirmSheet({
	confirmLabel,
	cancelLabel,
	isDestructive = false,
	onConfirm,
	children,
	...sheetProps
}: Props): ReactElement {
	const { t } = useLocale()

	async function confirmAndClose(): Promise<void> {
		await onConfirm()
		sheetProps.onClose()
	}

	return (
		<Sheet {...sheetProps}>
			{children}
			<Column gap="xs">
				<Button
					label={confirmLabel}
					variant={isDestructive ? "danger" : "primary"}
					onPress={confirmAndClose}
				/>
				<Button label={cancelLabel ?? t("common.cancel")} variant="plain" onPress={sheetProps.onClose} />
			</Column>
		</Sheet>
	)
}
