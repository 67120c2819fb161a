import type { Student } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useCallback } from "react"
import { StudentSearch } from "../../components/school/StudentSearch"
import { Notice } from "../../components/ui/Notice"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"

export function StudentCardsScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const openCardAssignment = useCallback(
		({ id }: Student) => navigation.navigate("AssignCard", { studentId: id }),
		[navigation],
	)
	return (
		<Screen title={t("purchases.card.listTitle")}>
			<Notice icon="card" message={t("purchases.card.listHint")} />
			<StudentSearch onSelect={openCardAssignment} />
		</Screen>
	)
}
