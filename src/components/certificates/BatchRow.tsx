import { type CertificateBatch, joinDetails } from "@najma/domain"
import type { ReactElement } from "react"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"
import { KIND_TONES } from "./appearance"

export function BatchRow({
	batch,
	onPress,
}: {
	batch: CertificateBatch
	onPress?: () => void
}): ReactElement {
	const { t, language } = useLocale()
	const { formatInstantDay } = useDateFormat(useStaffSchool().data?.timeZone)
	const { openedCount, certificateCount } = batch
	return (
		<ListRow
			title={batch.title[language]}
			subtitle={joinDetails(
				formatInstantDay(batch.issuedAt),
				t("certificates.issued.summary", { openedCount, certificateCount }),
			)}
			leading={<IllustrationTile name={batch.emblem} tone={KIND_TONES[batch.kind]} />}
			onPress={onPress}
		/>
	)
}
