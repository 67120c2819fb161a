import { getDishTotals, type MealOrder } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"

/** How many of each dish the kitchen prepares, and how many are served. */
export function DishTotals({ orders }: { orders: MealOrder[] }): ReactElement {
	const { t, language } = useLocale()
	return (
		<Card>
			{getDishTotals(orders).map(({ itemId, name, illustration, qty, servedQty }) => (
				<Row key={itemId}>
					<IllustrationTile name={illustration} size={44} />
					<Column fill gap="xs">
						<Row justify="space-between">
							<Column fill>
								<AppText bold>{name[language]}</AppText>
							</Column>
							<AppText size="small" color="textSecondary">
								{t(servedQty === 0 ? "purchases.meals.toPrepare" : "purchases.meals.servedOf", {
									servedQty,
									qty,
								})}
							</AppText>
						</Row>
						<ProgressBar
							value={servedQty}
							max={qty}
							color="moneyProgress"
							accessibilityLabel={name[language]}
						/>
					</Column>
				</Row>
			))}
		</Card>
	)
}
