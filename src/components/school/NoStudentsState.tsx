import type { School } from "@najma/domain"
import type { ReactElement } from "react"
import { useJoinCode } from "../../hooks/school/useJoinCode"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"

export function NoStudentsState({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const { data: joinCode } = useJoinCode(school)
	return (
		<EmptyState
			isCompact
			illustration="backpack"
			title={t("school.students.emptyTitle")}
			message={t("school.students.emptyMessage")}
			action={
				joinCode && { label: t("school.joinCode.share"), icon: "share-outline", onPress: joinCode.shareCode }
			}
		/>
	)
}
