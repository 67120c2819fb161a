import { type Child, queryUpcomingMealOrders } from "@najma/domain"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { StoreOverview } from "../../components/purchases/StoreOverview"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useStoreAccount } from "../../hooks/purchases/useStoreAccount"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

function StoreLoader({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const today = useToday(child.timeZone)
	const result = combineResults({
		catalogue: useCatalogue(child.schoolId),
		account: useStoreAccount(child),
		placedOrders: useLiveQuery(queryUpcomingMealOrders(child.familyId, child.id, today)),
	})
	return (
		<QueryScreen title={t("purchases.title")} result={result} skeleton={<SummarySkeleton />}>
			{(data) => <StoreOverview child={child} {...data} />}
		</QueryScreen>
	)
}

export function StoreScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("purchases.title")} requiresEnrollment skeleton={<SummarySkeleton />}>
			{(child) => <StoreLoader child={child} />}
		</SelectedChildGate>
	)
}
