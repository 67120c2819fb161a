import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"

export function NoChildrenState(): ReactElement {
	const { t } = useLocale()
	return (
		<EmptyState
			illustration="backpack"
			satellites={["star", "school", "books"]}
			title={t("family.noChildren.title")}
			message={t("family.noChildren.message")}
		/>
	)
}
