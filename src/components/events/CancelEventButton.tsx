import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmButton } from "../ui/ConfirmButton"

type Props = { eventId: string }

export function CancelEventButton({ eventId }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function cancelEvent(): Promise<void> {
		await callFunction("cancelEvent", { eventId })
		showSuccessToast(t("events.staff.cancelled"))
	}

	return (
		<ConfirmButton
			label={t("events.staff.cancel")}
			variant="surface"
			confirmation={{
				illustration: "spiralCalendar",
				title: t("events.staff.cancelTitle"),
				message: t("events.staff.cancelMessage"),
				cancelLabel: t("events.staff.keep"),
				isDestructive: true,
			}}
			onConfirm={cancelEvent}
		/>
	)
}
