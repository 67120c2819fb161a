import { type ReactElement, useState } from "react"
import { useSignOut } from "../../hooks/session/useSignOut"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useUnsentItemCount } from "../../hooks/useOutbox"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Notice } from "../ui/Notice"

/** Asks before signing out, and warns when that would delete unsent outbox items. */
export function SignOutButton(): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const signOut = useSignOut()
	const unsentItemCount = useUnsentItemCount()
	const [isConfirming, setIsConfirming] = useState(false)

	return (
		<>
			<Button
				label={t("common.signOut")}
				icon="log-out-outline"
				variant="surface"
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmSheet
				isVisible={isConfirming}
				title={t("auth.signOut.title")}
				message={t(role === "child" ? "auth.signOut.childMessage" : "auth.signOut.message")}
				confirmLabel={t("common.signOut")}
				isDestructive={unsentItemCount > 0}
				onConfirm={signOut}
				onClose={() => setIsConfirming(false)}
			>
				{unsentItemCount > 0 && (
					<Notice
						tone="orange"
						icon="warning"
						message={t("auth.signOut.unsent", { count: unsentItemCount })}
					/>
				)}
			</ConfirmSheet>
		</>
	)
}
