import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"

export function StopAllowanceButton({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [isConfirming, setIsConfirming] = useState(false)

	async function stopAllowance(): Promise<void> {
		await callFunction("stopAllowance", { childId: child.id })
		showSuccessToast(t("subscription.allowance.stopped"))
		navigation.goBack()
	}

	return (
		<>
			<Button
				variant="dangerLink"
				label={t("subscription.allowance.stop")}
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmSheet
				isDestructive
				isVisible={isConfirming}
				title={t("subscription.allowance.stopTitle", { name: getFirstName(child.name) })}
				message={t("subscription.allowance.stopMessage")}
				confirmLabel={t("subscription.allowance.stop")}
				onConfirm={stopAllowance}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
