import { type Purchase, queryDaySales, type School } from "@najma/domain"
import type { ReactElement } from "react"
import { ClerkOrderRow } from "../../components/purchases/ClerkOrderRow"
import { OrderStatusPill } from "../../components/purchases/OrderStatusPill"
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
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"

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
				<Illustration name="moneyBag" size={64} />
			</Row>
		</HeroCard>
	)
}

function DaySales({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const { today, formatInstantTime } = useDateFormat(school.timeZone)
	const result = useAllPages(queryDaySales(school.id, today))
	const purchases = result.data ?? []

	function renderRow(purchase: Purchase): ReactElement {
		const trailing = (
			<Column align="flex-end">
				<Price amountMinor={purchase.totalMinor} currency={purchase.currency} />
				{purchase.status === "refunded" ? (
					<OrderStatusPill order={purchase} />
				) : (
					<AppText size="caption" color="textSecondary">
						{formatInstantTime(purchase.createdAt)}
					</AppText>
				)}
			</Column>
		)
		return <ClerkOrderRow order={purchase} trailing={trailing} />
	}

	return (
		<Screen title={t("purchases.daySales.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={purchases.length > 0 && <SalesTotal school={school} purchases={purchases} />}
				renderRow={renderRow}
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
