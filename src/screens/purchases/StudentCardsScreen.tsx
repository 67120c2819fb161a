import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StudentSearch } from "../../components/school/StudentSearch"
import { Notice } from "../../components/ui/Notice"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"

export function StudentCardsScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<Screen title={t("purchases.card.listTitle")}>
			<Notice icon="card" message={t("purchases.card.listHint")} />
			<StudentSearch onSelect={({ id }) => navigation.navigate("AssignCard", { studentId: id })} />
		</Screen>
	)
}
