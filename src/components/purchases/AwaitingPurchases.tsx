import {
	type Child,
	getDecisionMinutesLeft,
	getOrderIllustration,
	getPurchaseSource,
	type Purchase,
	queryAwaitingPurchases,
	summarizeOrderLines,
} from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useOpenOrder } from "../../hooks/purchases/useOpenOrder"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { IllustrationTile } from "../ui/Tile"
import { AllergenWarning } from "./AllergenWarning"
import { COUNTDOWN_INTERVAL_MS, OrderStatusPill } from "./OrderStatusPill"
import { Price } from "./Price"
import { PurchaseDecisionButtons } from "./PurchaseDecisionButtons"

function AwaitingPurchaseCard({ child, purchase }: { child: Child; purchase: Purchase }): ReactElement {
	const { t, language } = useLocale()
	const isOwner = useCurrentUser().role === "parent"
	const openOrder = useOpenOrder()

	return (
		<Card style={[styles.card, !isOwner && styles.withoutButtons]}>
			<Row justify="space-between">
				<AppText role="heading" bold>
					{t(isOwner ? "purchases.awaiting.ownerTitle" : "purchases.awaiting.title")}
				</AppText>
				<OrderStatusPill order={purchase} />
			</Row>
			<ListRow
				leading={<IllustrationTile name={getOrderIllustration(purchase.items)} />}
				title={summarizeOrderLines(purchase.items, language)}
				subtitle={
					<>
						<AppText size="small" color="textSecondary">
							{t(`purchases.source.${getPurchaseSource(purchase)}`)}
						</AppText>
						<AllergenWarning items={purchase.items} childAllergens={child.allergens} />
					</>
				}
				trailing={<Price amountMinor={purchase.totalMinor} currency={purchase.currency} />}
				onPress={() => openOrder(purchase)}
			/>
			{isOwner && <PurchaseDecisionButtons purchase={purchase} size="small" />}
		</Card>
	)
}

/** One card per purchase that waits for the owner. Render it only while the child has any. */
export function AwaitingPurchases({ child }: { child: Child }): ReactElement {
	const now = useNow(COUNTDOWN_INTERVAL_MS)
	const result = useLiveQuery(queryAwaitingPurchases(child.familyId, child.id))
	return (
		<QueryView result={result} isCompact skeleton={<SkeletonBlock height={170} />}>
			{(purchases) =>
				purchases
					.filter((purchase) => getDecisionMinutesLeft(purchase, now) > 0)
					.map((purchase) => <AwaitingPurchaseCard key={purchase.id} child={child} purchase={purchase} />)
			}
		</QueryView>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, borderWidth: 2, borderColor: theme.colors.warningBorder },
	withoutButtons: { paddingBottom: theme.spacing.xs },
})
