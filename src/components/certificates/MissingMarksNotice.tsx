import type { ReactElement } from "react"
import type { ReportCardCheck } from "../../hooks/certificates/useReportCardCheck"
import { useSubjectNames } from "../../hooks/certificates/useSubjectNames"
import { useLocale } from "../../hooks/useLocale"
import { Notice } from "../ui/Notice"

export function MissingMarksNotice({ check }: { check: ReportCardCheck }): ReactElement {
	const { t } = useLocale()
	const unmarkedSubjects = useSubjectNames(check.unmarkedSubjectIds)
	const incompleteCount = check.students.filter(
		({ incompleteSubjectIds }) => incompleteSubjectIds.length > 0,
	).length

	const warnings: string[] = []
	if (incompleteCount > 0) warnings.push(t("certificates.reportCards.incomplete", { count: incompleteCount }))
	if (unmarkedSubjects) warnings.push(t("certificates.reportCards.unmarked", { subjects: unmarkedSubjects }))

	if (warnings.length === 0)
		return <Notice tone="green" icon="checkmark-circle" message={t("certificates.reportCards.complete")} />
	return (
		<Notice
			tone="orange"
			icon="alert-circle"
			message={[...warnings, t("certificates.reportCards.leftOff")].join(" ")}
		/>
	)
}
