import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"

type Props = { eventId: string }

export function CancelEventButton({ eventId }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const [isConfirming, setIsConfirming] = useState(false)

	async function cancelEvent(): Promise<void> {
		await callFunction("cancelEvent", { eventId })
		showSuccessToast(t("events.staff.cancelled"))
	}

	return (
		<>
			<Button label={t("events.staff.cancel")} variant="surface" onPress={() => setIsConfirming(true)} />
			<ConfirmSheet
				isVisible={isConfirming}
				onClose={() => setIsConfirming(false)}
				illustration="spiralCalendar"
				title={t("events.staff.cancelTitle")}
				message={t("events.staff.cancelMessage")}
				confirmLabel={t("events.staff.cancel")}
				cancelLabel={t("events.staff.keep")}
				isDestructive
				onConfirm={cancelEvent}
			/>
		</>
	)
}
