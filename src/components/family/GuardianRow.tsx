import { getFirstName, type User } from "@najma/domain"
import { memo, type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"

export const GuardianRow = memo(function GuardianRow({ guardian }: { guardian: User }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const [isConfirming, setIsConfirming] = useState(false)
	const name = getFirstName(guardian.name)

	async function removeGuardian(): Promise<void> {
		await callFunction("removeGuardian", { guardianId: guardian.id })
		showSuccessToast(t("family.guardians.removed", { name }))
	}

	return (
		<>
			<ListRow
				title={guardian.name}
				subtitle={guardian.email}
				leading={<Avatar person={guardian} size={48} />}
				action={
					<IconButton
						icon="person-remove-outline"
						variant="muted"
						accessibilityLabel={t("family.guardians.remove", { name })}
						onPress={() => setIsConfirming(true)}
					/>
				}
			/>
			<ConfirmSheet
				isVisible={isConfirming}
				illustration="locked"
				title={t("family.guardians.removeTitle", { name })}
				message={t("family.guardians.removeMessage")}
				confirmLabel={t("common.remove")}
				isDestructive
				onConfirm={removeGuardian}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
})
