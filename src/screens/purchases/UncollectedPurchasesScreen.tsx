import { queryUncollectedPurchases } from "@najma/domain"
import type { ReactElement } from "react"
import { ClerkOrderRow } from "../../components/purchases/ClerkOrderRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

export function UncollectedPurchasesScreen(): ReactElement {
	const { t } = useLocale()
	const { formatInstantDay } = useDateFormat(useStaffSchool().data?.timeZone)
	const result = usePagedQuery(queryUncollectedPurchases(useStaffUser().schoolId))
	return (
		<Screen title={t("purchases.handOver.title")} isScrollable={false}>
			<PagedList
				result={result}
				getSectionTitle={({ createdAt }) => formatInstantDay(createdAt)}
				renderRow={(purchase) => <ClerkOrderRow order={purchase} variant="handOver" />}
				empty={
					<EmptyState
						illustration="shoppingBags"
						satellites={["checkMarkButton", "sparkles"]}
						title={t("purchases.handOver.emptyTitle")}
						message={t("purchases.handOver.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}
