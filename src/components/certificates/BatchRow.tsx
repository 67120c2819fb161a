import type { CertificateBatch } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { KIND_TONES } from "./appearance"

type Props = { batch: CertificateBatch; opensBatch?: boolean }

export const BatchRow = memo(function BatchRow({ batch, opensBatch = false }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const { formatInstantDay } = useDateFormat(useStaffSchool().data?.timeZone)
	const { openedCount, certificateCount } = batch
	return (
		<ListRow
			title={batch.title[language]}
			subtitle={
				<Column gap="xs" align="flex-start" style={styles.details}>
					<AppText size="small" color="textSecondary">
						{formatInstantDay(batch.issuedAt)}
					</AppText>
					<Pill
						tone={openedCount === certificateCount ? "green" : "neutral"}
						label={t("certificates.issued.summary", { openedCount, certificateCount })}
					/>
				</Column>
			}
			leading={<IllustrationTile name={batch.emblem} tone={KIND_TONES[batch.kind]} />}
			onPress={opensBatch ? () => navigation.navigate("CertificateBatch", { batchId: batch.id }) : undefined}
		/>
	)
})

const styles = StyleSheet.create({ details: { alignSelf: "stretch" } })
