import { type Child, exceedsDailyLimit, getStoreItems } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AwaitingPurchases } from "../../components/purchases/AwaitingPurchases"
import { CartFooter } from "../../components/purchases/CartFooter"
import { ProductCard } from "../../components/purchases/ProductCard"
import { SpendingCard } from "../../components/purchases/SpendingCard"
import { EmptyState } from "../../components/ui/EmptyState"
import { Grid } from "../../components/ui/Grid"
import { Notice } from "../../components/ui/Notice"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { showSuccessToast } from "../../helpers/toasts"
import { useCart } from "../../hooks/purchases/useCart"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useCallFunction } from "../../hooks/useCallFunction"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"

const productSkeleton = (
	<Grid columnCount={2}>
		{Array.from({ length: 4 }, (_, index) => (
			<SkeletonBlock key={index} height={210} />
		))}
	</Grid>
)

function ChildStore({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const formatDisplayMoney = useMoneyFormat()
	const today = useToday(child.timeZone)
	const storeItems = mapResult(useCatalogue(child.schoolId), ({ items }) => getStoreItems(items))
	const cart = useCart(storeItems.data ?? [])
	const shortfallMinor = cart.totalMinor - child.walletMinor

	async function buyItems(): Promise<void> {
		const { purchaseId, status } = await cart.submitCart((request) => callFunction("buyStoreItems", request))
		showSuccessToast(t(status === "awaiting" ? "purchases.shop.asked" : "purchases.shop.bought"))
		navigation.navigate("PurchaseDetail", { purchaseId })
	}

	const footer =
		shortfallMinor > 0 ? (
			<Notice
				tone="orange"
				icon="wallet"
				message={t("errors.insufficient-child-balance", {
					shortfallMinor: formatDisplayMoney(shortfallMinor, child.currency),
				})}
			/>
		) : (
			<CartFooter
				cart={cart}
				currency={child.currency}
				childAllergens={child.allergens}
				submitLabel={t(
					exceedsDailyLimit(child, cart.totalMinor, today) ? "purchases.shop.ask" : "purchases.shop.buy",
				)}
				onSubmit={buyItems}
			/>
		)

	return (
		<Screen
			title={t("purchases.source.store")}
			offlineMessage={t("purchases.offline")}
			footer={cart.lines.length > 0 && footer}
		>
			<SpendingCard child={child} />
			{child.approvalCounts.purchase > 0 && <AwaitingPurchases child={child} />}
			<SectionHeader
				title={t("purchases.shop.title")}
				action={{ label: t("purchases.orders.mine"), onPress: () => navigation.navigate("StoreOrders") }}
			/>
			<QueryView
				result={storeItems}
				skeleton={productSkeleton}
				empty={
					<EmptyState
						illustration="shoppingBags"
						satellites={["pencil", "beverageBox", "notebook"]}
						title={t("purchases.shop.emptyTitle")}
						message={t("purchases.shop.emptyMessage")}
					/>
				}
			>
				{(items) => (
					<Grid columnCount={2}>
						{items.map((item) => (
							<ProductCard
								key={item.id}
								item={item}
								currency={child.currency}
								childAllergens={child.allergens}
								quantity={cart.getQuantity(item.id)}
								onChangeQuantity={cart.setQuantity}
							/>
						))}
					</Grid>
				)}
			</QueryView>
		</Screen>
	)
}

export function ChildStoreScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("purchases.source.store")} requiresEnrollment skeleton={productSkeleton}>
			{(child) => <ChildStore child={child} />}
		</SelectedChildGate>
	)
}
