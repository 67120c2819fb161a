import type { ReactElement } from "react"
import { Platform } from "react-native"
import { useSignOut } from "../../hooks/session/useSignOut"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { useUnsentItemCount } from "../../hooks/useOutbox"
import { usePushPermissionStore } from "../../stores/pushPermission"
import { ConfirmButton } from "../ui/ConfirmButton"
import { Notice } from "../ui/Notice"

/** Asks before signing out, and warns about unsent outbox items and a push token that cannot be invalidated yet. */
export function SignOutButton(): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const signOut = useSignOut()
	const unsentItemCount = useUnsentItemCount()
	const isOffline = useIsOffline()
	const isPushGranted = usePushPermissionStore((state) => state.permission === "granted")
	const keepsPushToken = isOffline && isPushGranted && Platform.OS === "android"

	const warnings = (
		<>
			{unsentItemCount > 0 && (
				<Notice tone="orange" icon="warning" message={t("auth.signOut.unsent", { count: unsentItemCount })} />
			)}
			{keepsPushToken && (
				<Notice tone="orange" icon="notifications" message={t("auth.signOut.offlinePush")} />
			)}
		</>
	)

	return (
		<ConfirmButton
			label={t("common.signOut")}
			icon="log-out-outline"
			variant="surface"
			confirmation={{
				title: t("auth.signOut.title"),
				message: t(role === "child" ? "auth.signOut.childMessage" : "auth.signOut.message"),
				isDestructive: unsentItemCount > 0,
				children: warnings,
			}}
			onConfirm={signOut}
		/>
	)
}
