import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useIsEmailVerified } from "../../hooks/auth/useIsEmailVerified"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { sendVerificationLink } from "../../services/auth"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

/** Asks an adult to verify their email. It renders nothing once they have. */
export function VerifyEmailNotice(): ReactElement | null {
	const { t, language } = useLocale()
	const { auth } = useServices()
	const { email } = useCurrentUser()
	const isVerified = useIsEmailVerified()

	async function resendLink(): Promise<void> {
		await sendVerificationLink(auth, language)
		showSuccessToast(t("auth.verifyEmail.sent"))
	}

	if (isVerified !== false || email === null) return null
	return (
		<Notice tone="gold" icon="mail-unread" message={t("auth.verifyEmail.message", { email })}>
			<Button
				label={t("auth.verifyEmail.resend")}
				variant="surface"
				size="small"
				requiresNetwork
				onPress={resendLink}
			/>
		</Notice>
	)
}
