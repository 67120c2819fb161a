import { type Certificate, formatDate, hasAccess } from "@najma/domain"
import type { ReactElement } from "react"
import { useOpenThread } from "../../hooks/chat/useOpenThread"
import { useTeacherEntries } from "../../hooks/chat/useTeacherEntries"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"

type Props = { certificate: Certificate }

/** Renders nothing unless the issuer still teaches the child, since no other thread can be opened. */
function IssuerChatButton({ certificate }: Props): ReactElement | null {
	const { t, language } = useLocale()
	const openThread = useOpenThread()
	const entry = useTeacherEntries().data?.find(
		({ childId, contactId }) => childId === certificate.childId && contactId === certificate.issuerId,
	)
	if (!entry) return null

	const label = t("certificates.detail.messageIssuer", { name: certificate.issuerName[language] })
	return (
		<IconButton
			icon="chatbubble-outline"
			variant="secondary"
			accessibilityLabel={label}
			onPress={() => openThread({ childId: entry.childId, teacherId: entry.contactId })}
		/>
	)
}

export function IssuerCard({ certificate }: Props): ReactElement {
	const { t, language } = useLocale()
	const isFamilyAdult = hasAccess(useCurrentUser(), ["parent", "guardian"])
	const name = certificate.issuerName[language]
	const date = formatDate(certificate.issuedDate, language)

	return (
		<RowGroup>
			<ListRow
				title={name}
				subtitle={t(`certificates.detail.${certificate.revision > 1 ? "issuedAndCorrected" : "issuedOn"}`, {
					date,
				})}
				leading={<Avatar person={{ name, photoUrl: certificate.issuerPhotoUrl }} />}
				action={isFamilyAdult && <IssuerChatButton certificate={certificate} />}
			/>
		</RowGroup>
	)
}
