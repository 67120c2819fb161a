import { type Enrollment, formatDate, getFirstName } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useEnrollmentChecks } from "../../hooks/school/useEnrollmentChecks"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"
import { RowGroup } from "../ui/RowGroup"
import { ContactRow } from "./ContactRow"
import { StudentRow } from "./StudentRow"

type Props = {
	enrollment: Enrollment
	sameBirthDateCount: number
	onDecline: (enrollment: Enrollment) => void
}

/** A request with all that staff need to decide it. Confirm waits for the checks, so a duplicate is always seen. */
export const EnrollmentCard = memo(function EnrollmentCard({
	enrollment,
	sameBirthDateCount,
	onDecline,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const checksResult = useEnrollmentChecks(enrollment, sameBirthDateCount)
	const checks = checksResult.data
	const { childId, grade, child, parent } = enrollment

	async function confirmEnrollment(): Promise<void> {
		await callFunction("confirmEnrollment", { childId })
		showSuccessToast(t("school.enrollments.confirmedToast", { name: getFirstName(child.name) }))
	}

	return (
		<Card>
			<Row accessible>
				<Avatar person={child} size={56} hasRing />
				<Column fill>
					<AppText bold size="subtitle">
						{child.name}
					</AppText>
					<AppText size="small" color="textSecondary">
						{t("common.grade", { grade })}
					</AppText>
					<AppText size="small" color="textSecondary">
						{t("school.enrollments.born", { date: formatDate(child.birthDate, language) })}
					</AppText>
				</Column>
			</Row>
			<RowGroup variant="muted">
				<ContactRow person={parent} relation={t("school.contact.parent")} />
			</RowGroup>
			<QueryErrorNotice result={checksResult} />
			{checks && !checks.isEmailVerified && (
				<Notice
					tone="gold"
					icon="mail-unread"
					message={t("school.enrollments.unverified", { name: parent.name })}
				>
					<Button
						label={t("school.enrollments.checkAgain")}
						variant="surface"
						size="small"
						isLoading={checksResult.isLoading}
						onPress={checksResult.retryQuery}
					/>
				</Notice>
			)}
			{checks && checks.matchingStudents.length > 0 && (
				<Notice tone="orange" icon="warning" message={t("school.enrollments.duplicate")}>
					{checks.matchingStudents.map((student) => (
						<StudentRow key={student.id} student={student} />
					))}
				</Notice>
			)}
			<Row gap="sm">
				<Button
					label={t("common.decline")}
					accessibilityLabel={t("school.enrollments.declineLabel", { name: child.name })}
					variant="surface"
					size="small"
					fill
					onPress={() => onDecline(enrollment)}
				/>
				<Button
					label={t("school.enrollments.confirm")}
					accessibilityLabel={t("school.enrollments.confirmLabel", { name: child.name })}
					size="small"
					fill
					requiresNetwork
					isLoading={checksResult.isLoading}
					disabled={!checks?.isEmailVerified}
					onPress={confirmEnrollment}
				/>
			</Row>
		</Card>
	)
})
