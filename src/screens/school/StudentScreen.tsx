import { getChildScope, hasAccess, studentsCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { AcademicRecords } from "../../components/academics/AcademicRecords"
import type { SectionName } from "../../components/academics/sections"
import { StudentCard } from "../../components/school/StudentCard"
import { StudentMenu } from "../../components/school/StudentMenu"
import { Button } from "../../components/ui/Button"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function StudentScreen({ route }: StaticScreenProps<{ studentId: string }>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isAdmin = hasAccess(useStaffUser(), ["admin"])
	const [section, setSection] = useState<SectionName>("attendance")
	const { studentId } = route.params
	const result = combineResults({
		school: useStaffSchool(),
		student: useLiveDocument(studentsCollection, studentId),
	})

	return (
		<QueryScreen title={t("school.students.student")} result={result}>
			{({ school, student }) => (
				<Screen
					title={t("school.students.student")}
					headerActions={isAdmin && <StudentMenu student={student} />}
					footer={
						<Button
							label={t("academics.behaviour.add")}
							icon="add"
							onPress={() => navigation.navigate("BehaviourNote", { grade: student.grade, studentId })}
						/>
					}
				>
					<StudentCard student={student} />
					<AcademicRecords
						school={school}
						scope={getChildScope(student)}
						section={section}
						onSelectSection={setSection}
					/>
				</Screen>
			)}
		</QueryScreen>
	)
}
