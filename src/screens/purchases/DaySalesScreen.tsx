import { type Purchase, queryDaySales, type School } from "@najma/domain"
import type { ReactElement } from "react"
import { ClerkOrderRow } from "../../components/purchases/ClerkOrderRow"
import { Price } from "../../components/purchases/Price"
import { AppText } from "../../components/ui/AppText"
import { HeroCard } from "../../components/ui/Card"
import { EmptyState } from "../../components/ui/EmptyState"
import { Illustration } from "../../components/ui/Illustration"
import { Column, Row } from "../../components/ui/Layout"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useAllPages } from "../../hooks/useAllPages"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

function SalesTotal({ school, purchases }: { school: School; purchases: Purchase[] }): ReactElement {
	const { t } = useLocale()
	const sales = purchases.filter(({ status }) => status !== "refunded")
	const totalMinor = sales.reduce((sum, sale) => sum + sale.totalMinor, 0)
	return (
		<HeroCard accessible>
			<Row>
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{t("purchases.daySales.total")}
					</AppText>
					<Price amountMinor={totalMinor} currency={school.currency} size="headline" color="textInverse" />
					<AppText size="small" color="textInverseSecondary">
						{t("purchases.daySales.count", { count: sales.length })}
					</AppText>
				</Column>
				<Illustration name="coin" size={64} />
			</Row>
		</HeroCard>
	)
}

function DaySales({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const today = useToday(school.timeZone)
	const result = useAllPages(queryDaySales(school.id, today))
	const purchases = result.data ?? []

	return (
		<Screen title={t("purchases.daySales.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={purchases.length > 0 && <SalesTotal school={school} purchases={purchases} />}
				renderRow={(purchase) => <ClerkOrderRow order={purchase} variant="total" />}
				skeleton={<SummarySkeleton />}
				empty={
					<EmptyState
						illustration="receipt"
						satellites={["coin", "beverageBox", "cookie"]}
						title={t("purchases.daySales.emptyTitle")}
						message={t("purchases.daySales.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function DaySalesScreen(): ReactElement {
	const { t } = useLocale()
	const result = useStaffSchool()
	return (
		<QueryScreen title={t("purchases.daySales.title")} result={result} skeleton={<SummarySkeleton />}>
			{(school) => <DaySales school={school} />}
		</QueryScreen>
	)
}
