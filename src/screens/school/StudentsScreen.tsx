import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StudentSearch } from "../../components/school/StudentSearch"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"

export function StudentsScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<Screen title={t("school.students.title")}>
			<StudentSearch onSelect={({ id }) => navigation.navigate("Student", { studentId: id })} />
		</Screen>
	)
}
