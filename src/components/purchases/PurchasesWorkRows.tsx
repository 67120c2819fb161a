import { queryUncollectedPurchases, queryUnservedMealOrders } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SummaryRow } from "../ui/SummaryRow"
import { IllustrationTile } from "../ui/Tile"

function ClerkWorkRows(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: school } = useStaffSchool()
	const { today } = useDateFormat(school?.timeZone)
	const purchaseCount = useRowCountText(school ? queryUncollectedPurchases(school.id) : null)
	const mealCount = useRowCountText(school ? queryUnservedMealOrders(school.id, today, null) : null)

	function describeCount(countText: string | null): string {
		return countText === null ? t("purchases.work.none") : t("purchases.work.waiting", { countText })
	}

	return (
		<RowGroup>
			<ListRow
				leading={<IllustrationTile name="identificationCard" />}
				title={t("purchases.sale.title")}
				subtitle={t("purchases.work.saleHint")}
				onPress={() => navigation.navigate("Sales")}
			/>
			<SummaryRow
				illustration="shoppingBags"
				title={t("purchases.handOver.title")}
				hasPendingWork={Boolean(purchaseCount.data)}
				summary={mapResult(purchaseCount, describeCount)}
				onPress={() => navigation.navigate("UncollectedPurchases")}
			/>
			<SummaryRow
				illustration="bentoBox"
				title={t("purchases.meals.title")}
				hasPendingWork={Boolean(mealCount.data)}
				summary={mapResult(mealCount, describeCount)}
				onPress={() => navigation.navigate("MealService")}
			/>
		</RowGroup>
	)
}

export function PurchasesWorkRows(): ReactElement | null {
	return useStaffUser().permissions.includes("clerk") ? <ClerkWorkRows /> : null
}
