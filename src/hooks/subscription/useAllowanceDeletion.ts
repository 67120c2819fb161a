import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"

type AllowanceDeletion = { label: string; title: string; message: string; onDelete: () => Promise<void> }

/** Returns the action that stops the allowance of `child` and leaves the screen, with its confirmation texts. */
export function useAllowanceDeletion(child: Child): AllowanceDeletion {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()

	return {
		label: t("subscription.allowance.stop"),
		title: t("subscription.allowance.stopTitle", { name: getFirstName(child.name) }),
		message: t("subscription.allowance.stopMessage"),
		async onDelete() {
			await callFunction("stopAllowance", { childId: child.id })
			showSuccessToast(t("subscription.allowance.stopped"))
			navigation.goBack()
		},
	}
}
