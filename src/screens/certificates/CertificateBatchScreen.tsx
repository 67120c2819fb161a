import type { Certificate, CertificateBatch } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { BatchRow } from "../../components/certificates/BatchRow"
import { RecipientRow } from "../../components/certificates/RecipientRow"
import { RevokeButton } from "../../components/certificates/RevokeButton"
import { AppText } from "../../components/ui/AppText"
import { Card } from "../../components/ui/Card"
import { ProgressBar } from "../../components/ui/ProgressBar"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { theme } from "../../helpers/theme"
import { useCertificateBatch } from "../../hooks/certificates/useBatches"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useLocale } from "../../hooks/useLocale"

function BatchDetail({
	batch,
	certificates,
}: {
	batch: CertificateBatch
	certificates: Certificate[]
}): ReactElement {
	const { t } = useLocale()
	const { data: students = [] } = useGradeStudents(batch.grade)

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
			<RowGroup>
				{certificates.map((certificate) => (
					<RecipientRow
						key={certificate.id}
						certificate={certificate}
						photoUrl={students.find(({ id }) => id === certificate.childId)?.photoUrl ?? null}
					/>
				))}
			</RowGroup>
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
