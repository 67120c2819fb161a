import type { ReactElement } from "react"
import { BatchRow } from "../../components/certificates/BatchRow"
import { IssueShortcuts } from "../../components/certificates/IssueShortcuts"
import {
	type GradeScreenProps,
	type GradeSelection,
	ManagedGradeGate,
} from "../../components/school/ManagedGradeGate"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useCertificateBatches } from "../../hooks/certificates/useBatches"
import { useLocale } from "../../hooks/useLocale"

function GradeBatches({ grade, gradePicker }: GradeSelection): ReactElement {
	const { t } = useLocale()
	const result = useCertificateBatches(grade)

	return (
		<Screen title={t("certificates.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={
					<>
						{gradePicker}
						<IssueShortcuts grade={grade} />
						<SectionHeader title={t("certificates.issued.heading")} caption={t("common.grade", { grade })} />
					</>
				}
				renderRow={(batch) => <BatchRow batch={batch} opensBatch />}
				empty={
					<EmptyState
						isCompact
						illustration="sportsMedal"
						title={t("certificates.issued.emptyTitle")}
						message={t("certificates.issued.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function IssuedCertificatesScreen({ route }: GradeScreenProps): ReactElement {
	const { t } = useLocale()

	return (
		<ManagedGradeGate route={route} title={t("certificates.title")}>
			{(selection) => <GradeBatches {...selection} />}
		</ManagedGradeGate>
	)
}
