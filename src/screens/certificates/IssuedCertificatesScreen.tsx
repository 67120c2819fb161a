import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { BatchRow } from "../../components/certificates/BatchRow"
import { IssueShortcuts } from "../../components/certificates/IssueShortcuts"
import { GradePicker } from "../../components/school/GradePicker"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useCertificateBatches } from "../../hooks/certificates/useBatches"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { useLocale } from "../../hooks/useLocale"

function GradeBatches({ grade, gradePicker }: { grade: string; gradePicker: ReactNode }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useCertificateBatches(grade)

	return (
		<PagedList
			result={result}
			header={
				<>
					{gradePicker}
					<IssueShortcuts grade={grade} />
					<SectionHeader title={t("certificates.issued.heading")} caption={t("common.grade", { grade })} />
				</>
			}
			renderRow={(batch) => (
				<BatchRow
					batch={batch}
					onPress={() => navigation.navigate("CertificateBatch", { batchId: batch.id })}
				/>
			)}
			empty={
				<EmptyState
					isCompact
					illustration="sportsMedal"
					title={t("certificates.issued.emptyTitle")}
					message={t("certificates.issued.emptyMessage")}
				/>
			}
		/>
	)
}

export function IssuedCertificatesScreen(): ReactElement {
	const { t } = useLocale()
	const gradesResult = useManagedGrades()
	const [selectedGrade, setSelectedGrade] = useState<string | null>(null)
	const grades = gradesResult.data ?? []
	const grade = grades.find((candidate) => candidate === selectedGrade) ?? grades[0]

	if (grade === undefined) {
		return (
			<Screen title={t("certificates.title")}>
				<QueryView result={gradesResult}>
					{() => (
						<EmptyState
							illustration="school"
							title={t("school.class.noGradesTitle")}
							message={t("school.class.noGradesMessage")}
						/>
					)}
				</QueryView>
			</Screen>
		)
	}
	return (
		<Screen title={t("certificates.title")} isScrollable={false}>
			<GradeBatches
				grade={grade}
				gradePicker={<GradePicker grades={grades} selectedGrade={grade} onSelect={setSelectedGrade} />}
			/>
		</Screen>
	)
}
