import { type Child, getFirstName, isSlotClosed, queryUpcomingClasses } from "@najma/domain"
import type { ReactElement } from "react"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { FamilyClassCard } from "../../components/events/FamilyClassCard"
import { IconText } from "../../components/events/IconText"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function ChildClasses({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const now = useNow()
	const result = usePagedQuery(queryUpcomingClasses(child.schoolId, child.grade))
	const nextClass = result.data?.find((virtualClass) => !isSlotClosed(virtualClass, now))

	return (
		<Screen title={t("events.classes.title")} isScrollable={false}>
			<PagedList
				result={result}
				layout="cards"
				header={
					<>
						<ChildPicker />
						{nextClass && <IconText icon="information-circle-outline" text={t("events.classes.joinHint")} />}
					</>
				}
				skeleton={<CardSkeletons />}
				renderRow={(virtualClass) => (
					<FamilyClassCard
						virtualClass={virtualClass}
						child={child}
						isFeatured={virtualClass.id === nextClass?.id}
					/>
				)}
				empty={
					<EmptyState
						illustration="laptop"
						satellites={["abacus", "headphone", "openBook"]}
						title={t("events.classes.emptyTitle")}
						message={t("events.classes.emptyMessage", { name: getFirstName(child.name) })}
					/>
				}
			/>
		</Screen>
	)
}

export function ClassesScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("events.classes.title")} requiresEnrollment>
			{(child) => <ChildClasses child={child} />}
		</SelectedChildGate>
	)
}
