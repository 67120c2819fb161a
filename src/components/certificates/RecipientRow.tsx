import type { Certificate } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { RenderStatusPill } from "./RenderStatusPill"

function DeliveryPill({ certificate: { status, openedAt } }: { certificate: Certificate }): ReactElement {
	const { t } = useLocale()
	if (status !== "ready") return <RenderStatusPill status={status} />
	if (openedAt === null) return <Pill tone="neutral" label={t("certificates.issued.notOpened")} />
	return <Pill tone="green" icon="checkmark-circle" label={t("certificates.issued.opened")} />
}

type Props = { certificate: Certificate; photoUrl: string | null }

export const RecipientRow = memo(function RecipientRow({ certificate, photoUrl }: Props): ReactElement {
	const navigation = useNavigation()
	const { id, childName } = certificate
	return (
		<ListRow
			title={childName}
			leading={<Avatar person={{ name: childName, photoUrl }} size={40} />}
			trailing={<DeliveryPill certificate={certificate} />}
			onPress={() =>
				navigation.navigate("CertificateDetail", { certificateId: id, listedCertificate: certificate })
			}
		/>
	)
})
