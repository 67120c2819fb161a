import type { ReactElement } from "react"
import { useSignOut } from "../../hooks/session/useSignOut"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useUnsentItemCount } from "../../hooks/useOutbox"
import { ConfirmButton } from "../ui/ConfirmButton"
import { Notice } from "../ui/Notice"

/** Asks before signing out, and warns when that would delete unsent outbox items. */
export function SignOutButton(): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const signOut = useSignOut()
	const unsentItemCount = useUnsentItemCount()

	return (
		<ConfirmButton
			label={t("common.signOut")}
			icon="log-out-outline"
			variant="surface"
			confirmation={{
				title: t("auth.signOut.title"),
				message: t(role === "child" ? "auth.signOut.childMessage" : "auth.signOut.message"),
				isDestructive: unsentItemCount > 0,
				children: unsentItemCount > 0 && (
					<Notice
						tone="orange"
						icon="warning"
						message={t("auth.signOut.unsent", { count: unsentItemCount })}
					/>
				),
			}}
			onConfirm={signOut}
		/>
	)
}
