import { formatAllergens, type Student } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"

/** A large photo, so that the clerk can check who holds the card. */
export function SaleStudentCard({ student }: { student: Student }): ReactElement {
	const { t, language } = useLocale()
	return (
		<Card>
			<Row>
				<Avatar person={student} size={76} hasRing />
				<Column fill>
					<AppText bold size="subtitle">
						{student.name}
					</AppText>
					<AppText size="small" color="textSecondary">
						{t("common.grade", { grade: student.grade })}
					</AppText>
				</Column>
			</Row>
			{student.allergens.length > 0 && (
				<Notice
					tone="red"
					icon="warning"
					message={t("purchases.allergens.allergicTo", {
						allergens: formatAllergens(student.allergens, language),
					})}
				/>
			)}
		</Card>
	)
}
