import { hasCodeExpired, type Invitation } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

type Props = { invitation: Invitation; onOpen: (email: string) => void }

export const InvitationRow = memo(function InvitationRow({ invitation, onOpen }: Props): ReactElement {
	const { t } = useLocale()
	const { formatInstantDay } = useDateFormat()
	const subtitle = hasCodeExpired(invitation, useNow()) ? (
		<Pill tone="red" icon="time" label={t("family.invitation.expired")} />
	) : (
		t("family.invitation.validUntil", { date: formatInstantDay(invitation.expiresAt) })
	)
	return (
		<ListRow
			title={invitation.email}
			subtitle={subtitle}
			leading={<IllustrationTile name="envelope" />}
			onPress={() => onOpen(invitation.email)}
		/>
	)
})
