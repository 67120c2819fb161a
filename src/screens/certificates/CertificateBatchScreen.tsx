import type { Certificate, CertificateBatch } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { BatchRow } from "../../components/certificates/BatchRow"
import { RenderStatusPill } from "../../components/certificates/RenderStatusPill"
import { RevokeButton } from "../../components/certificates/RevokeButton"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Card } from "../../components/ui/Card"
import { ListRow } from "../../components/ui/ListRow"
import { Pill } from "../../components/ui/Pill"
import { ProgressBar } from "../../components/ui/ProgressBar"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { theme } from "../../helpers/theme"
import { useCertificateBatch } from "../../hooks/certificates/useBatches"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useLocale } from "../../hooks/useLocale"

function DeliveryPill({ certificate: { status, openedAt } }: { certificate: Certificate }): ReactElement {
	const { t } = useLocale()
	if (status !== "ready") return <RenderStatusPill status={status} />
	if (openedAt === null) return <Pill tone="neutral" label={t("certificates.issued.notOpened")} />
	return <Pill tone="green" icon="checkmark-circle" label={t("certificates.issued.opened")} />
}

function BatchDetail({
	batch,
	certificates,
}: {
	batch: CertificateBatch
	certificates: Certificate[]
}): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: students = [] } = useGradeStudents(batch.grade)

	function renderRecipient(certificate: Certificate): ReactElement {
		const { id, childId, childName } = certificate
		const person = students.find((student) => student.id === childId) ?? { name: childName, photoUrl: null }
		return (
			<ListRow
				key={id}
				title={childName}
				leading={<Avatar person={person} size={40} />}
				trailing={<DeliveryPill certificate={certificate} />}
				onPress={() =>
					navigation.navigate("CertificateDetail", { certificateId: id, listedCertificate: certificate })
				}
			/>
		)
	}

	return (
		<>
			<Card style={styles.summary}>
				<BatchRow batch={batch} />
				<ProgressBar
					value={batch.openedCount}
					max={batch.certificateCount}
					color="moneyProgress"
					accessibilityLabel={t("certificates.issued.opened")}
				/>
				<AppText size="caption" color="textSecondary">
					{t("certificates.issued.openedHint")}
				</AppText>
			</Card>
			<RowGroup>{certificates.map(renderRecipient)}</RowGroup>
			<RevokeButton certificateIds={certificates.map(({ id }) => id)} />
		</>
	)
}

export function CertificateBatchScreen({ route }: StaticScreenProps<{ batchId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useCertificateBatch(route.params.batchId)
	return (
		<Screen title={t("certificates.issued.batchTitle")}>
			<QueryView result={result}>{(data) => <BatchDetail {...data} />}</QueryView>
		</Screen>
	)
}

const styles = StyleSheet.create({ summary: { gap: theme.spacing.sm, paddingTop: theme.spacing.xs } })
