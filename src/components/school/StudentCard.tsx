import { enrollmentsCollection, formatAllergens, type Student } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useOpenThread } from "../../hooks/chat/useOpenThread"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Layout"
import { RowGroup } from "../ui/RowGroup"
import { ContactRow } from "./ContactRow"

/** A student's photo, grade and allergies, with their parent's contact details. */
export function StudentCard({ student }: { student: Student }): ReactElement {
	const { t, language } = useLocale()
	const openThread = useOpenThread()
	const teachesStudent = useStaffUser().grades.includes(student.grade)
	const { data: enrollment } = useLiveDocument(enrollmentsCollection, student.id)
	const allergens = formatAllergens(student.allergens, language)

	return (
		<RowGroup>
			<Row style={styles.identity}>
				<Avatar person={student} size={60} hasRing />
				<Column accessible fill>
					<AppText bold size="subtitle">
						{student.name}
					</AppText>
					<AppText size="small" color="textSecondary">
						{t("common.grade", { grade: student.grade })}
					</AppText>
					{allergens !== "" && (
						<AppText bold size="small" color="red">
							{t("school.students.allergy", { allergens })}
						</AppText>
					)}
				</Column>
				{teachesStudent && (
					<IconButton
						icon="chatbubbles"
						variant="secondary"
						accessibilityLabel={t("school.students.messageFamily")}
						onPress={() => openThread({ childId: student.id })}
					/>
				)}
			</Row>
			{enrollment && <ContactRow person={enrollment.parent} relation={t("school.contact.parent")} />}
		</RowGroup>
	)
}

const styles = StyleSheet.create({ identity: { paddingVertical: theme.spacing.md } })
