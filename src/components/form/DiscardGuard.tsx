import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"

type Props = {
	/** For a form: `form.formState.isDirty && !form.isSubmitting`, so that leaving from `onSubmit` asks nothing. */
	hasUnsavedChanges: boolean
}

/** Asks before the user leaves a screen that holds unsaved input. */
export function DiscardGuard({ hasUnsavedChanges }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
	usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

	return (
		<ConfirmSheet
			isVisible={blockedAction !== null}
			title={t("common.discard.title")}
			message={t("common.discard.message")}
			confirmLabel={t("common.discard.confirm")}
			cancelLabel={t("common.discard.cancel")}
			isDestructive
			onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
			onClose={() => setBlockedAction(null)}
		/>
	)
}
