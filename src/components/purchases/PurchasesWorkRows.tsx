import { queryUncollectedPurchases, queryUnservedMealOrders } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useRowCountText } from "../../hooks/useRowCountText"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

function ClerkWorkRows(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { data: school } = useStaffSchool()
	const { today } = useDateFormat(school?.timeZone)
	const purchaseCount = useRowCountText(school ? queryUncollectedPurchases(school.id) : null)
	const mealCount = useRowCountText(school ? queryUnservedMealOrders(school.id, today, null) : null)

	function describeCount(countText: string | null | undefined): string {
		if (countText === undefined) return ""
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
			<ListRow
				leading={<IllustrationTile name="shoppingBags" />}
				title={t("purchases.handOver.title")}
				subtitle={describeCount(purchaseCount.data)}
				onPress={() => navigation.navigate("UncollectedPurchases")}
			/>
			<ListRow
				leading={<IllustrationTile name="bentoBox" />}
				title={t("purchases.meals.title")}
				subtitle={describeCount(mealCount.data)}
				onPress={() => navigation.navigate("MealService")}
			/>
		</RowGroup>
	)
}

export function PurchasesWorkRows(): ReactElement | null {
	return useStaffUser().permissions.includes("clerk") ? <ClerkWorkRows /> : null
}
