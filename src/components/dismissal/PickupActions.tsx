import type { PickupGroup } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmButton } from "../ui/ConfirmButton"
import { Row } from "../ui/Layout"

export function PickupActions({ group }: { group: PickupGroup }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const canReportArrival = useCurrentUser().id === group.pickerId && group.status !== "arrived"

	async function reportArrival(): Promise<void> {
		await callFunction("advancePickup", { groupId: group.id, status: "arrived" })
		showSuccessToast(t("dismissal.active.arrived"))
	}

	async function cancelPickup(): Promise<void> {
		await callFunction("cancelPickup", { groupId: group.id })
		showSuccessToast(t("dismissal.cancel.done"))
	}

	return (
		<Row align="stretch">
			<ConfirmButton
				label={t(canReportArrival ? "common.cancel" : "dismissal.cancel.action")}
				variant="surface"
				fill={!canReportArrival}
				confirmation={{
					illustration: "automobile",
					title: t("dismissal.cancel.title"),
					message: t("dismissal.cancel.message"),
					confirmLabel: t("dismissal.cancel.action"),
					cancelLabel: t("dismissal.cancel.keep"),
					isDestructive: true,
				}}
				onConfirm={cancelPickup}
			/>
			{canReportArrival && (
				<Button label={t("dismissal.active.arrive")} fill requiresNetwork onPress={reportArrival} />
			)}
		</Row>
	)
}
