import { formatCode, formatDate, type Invitation } from "@najma/domain"
import { Linking, Share } from "react-native"
import { useCurrentUser } from "../useCurrentUser"
import { useLocale } from "../useLocale"

type InvitationSharing = { openMailApp: () => Promise<void>; openShareSheet: () => Promise<void> }

export function useInvitationSharing({ email, code, expiresAt }: Invitation): InvitationSharing {
	const { t, language } = useLocale()
	const { name } = useCurrentUser()
	const subject = t("family.invitation.subject", { name })
	const body = t("family.invitation.body", {
		name,
		email,
		code: formatCode(code),
		date: formatDate(expiresAt, language),
	})

	async function openShareSheet(): Promise<void> {
		await Share.share({ title: subject, message: body }, { subject })
	}

	async function openMailApp(): Promise<void> {
		const url = `mailto:${email}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`
		// openURL rejects on a phone with no mail app.
		await Linking.openURL(url).catch(openShareSheet)
	}

	return { openMailApp, openShareSheet }
}
