import { formatCode, hasCodeExpired, type Invitation } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useInvitationSharing } from "../../hooks/family/useInvitationSharing"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Column } from "../ui/Layout"
import { Sheet } from "../ui/Sheet"

type Props = { invitation: Invitation; onClose: () => void }

function InvitationCode({ invitation }: Pick<Props, "invitation">): ReactElement {
	const { t } = useLocale()
	const { formatInstantDay } = useDateFormat()
	const { openMailApp, openShareSheet } = useInvitationSharing(invitation)
	return (
		<>
			<HeroCard>
				<Column>
					<AppText
						selectable
						numberOfLines={1}
						adjustsFontSizeToFit
						bold
						size="display"
						color="textInverse"
						align="center"
					>
						{formatCode(invitation.code)}
					</AppText>
					<AppText size="small" color="textInverseSecondary" align="center">
						{t("family.invitation.validUntil", { date: formatInstantDay(invitation.expiresAt) })}
					</AppText>
				</Column>
			</HeroCard>
			<Button label={t("family.invitation.sendEmail")} icon="mail" onPress={openMailApp} />
			<Button label={t("common.share")} icon="share-outline" variant="secondary" onPress={openShareSheet} />
		</>
	)
}

export function InvitationSheet({ invitation, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const hasExpired = hasCodeExpired(invitation, useNow())
	const { email } = invitation

	async function renewInvitation(): Promise<void> {
		await callFunction("inviteGuardian", { email, requestId })
	}

	async function cancelInvitation(): Promise<void> {
		await callFunction("cancelInvitation", { invitationId: invitation.id })
		showSuccessToast(t("family.invitation.cancelled"))
		onClose()
	}

	return (
		<Sheet
			isVisible
			title={t(hasExpired ? "family.invitation.expiredTitle" : "family.invitation.codeTitle")}
			message={t(hasExpired ? "family.invitation.expiredMessage" : "family.invitation.codeMessage", {
				email,
			})}
			onClose={onClose}
		>
			{hasExpired ? (
				<Button label={t("family.invitation.renew")} requiresNetwork onPress={renewInvitation} />
			) : (
				<InvitationCode invitation={invitation} />
			)}
			<Button
				label={t("family.invitation.cancel")}
				variant="dangerLink"
				requiresNetwork
				onPress={cancelInvitation}
			/>
		</Sheet>
	)
}
