import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmButton } from "../ui/ConfirmButton"

export function StopAllowanceButton({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()

	async function stopAllowance(): Promise<void> {
		await callFunction("stopAllowance", { childId: child.id })
		showSuccessToast(t("subscription.allowance.stopped"))
		navigation.goBack()
	}

	return (
		<ConfirmButton
			variant="dangerLink"
			label={t("subscription.allowance.stop")}
			confirmation={{
				title: t("subscription.allowance.stopTitle", { name: getFirstName(child.name) }),
				message: t("subscription.allowance.stopMessage"),
				isDestructive: true,
			}}
			onConfirm={stopAllowance}
		/>
	)
}
