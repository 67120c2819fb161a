import type { School } from "@najma/domain"
import type { ReactElement } from "react"
import { useJoinCode } from "../../hooks/school/useJoinCode"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"

export function NoStudentsState({
	school,
	isCompact,
}: {
	school: School
	isCompact?: boolean
}): ReactElement {
	const { t } = useLocale()
	const { data: joinCode } = useJoinCode(school)
	return (
		<EmptyState
			isCompact={isCompact}
			illustration="backpack"
			satellites={["key", "school"]}
			title={t("school.students.emptyTitle")}
			message={t("school.students.emptyMessage")}
			action={
				joinCode && { label: t("school.joinCode.share"), icon: "share-outline", onPress: joinCode.shareCode }
			}
		/>
	)
}
