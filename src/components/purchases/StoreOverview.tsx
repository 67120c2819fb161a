import { type Child, formatDate, getFirstName, type MealOrder, type StoreAccount } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import type { Catalogue } from "../../hooks/purchases/useCatalogue"
import { useLunchOrder } from "../../hooks/purchases/useLunchOrder"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ChildPicker } from "../family/ChildPicker"
import { IconButton } from "../ui/IconButton"
import { Notice } from "../ui/Notice"
import { Screen } from "../ui/Screen"
import { SectionHeader } from "../ui/SectionHeader"
import { TransferButton } from "../wallet/TransferButton"
import { AwaitingPurchases } from "./AwaitingPurchases"
import { CartFooter } from "./CartFooter"
import { FreezeCardButton } from "./FreezeCardButton"
import { LunchMenu } from "./LunchMenu"
import { SchoolCardRow } from "./SchoolCardRow"
import { SpendingCard } from "./SpendingCard"

type Props = { child: Child; catalogue: Catalogue; account: StoreAccount; placedOrders: MealOrder[] }

/** The loaded "Store & cafeteria" screen of a parent or guardian. */
export function StoreOverview({ child, catalogue, account, placedOrders }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const lunchOrder = useLunchOrder(child, catalogue)

	function openSettings(): void {
		navigation.navigate("StoreSettings")
	}

	const footer = lunchOrder.cart.lines.length > 0 && (
		<CartFooter
			cart={lunchOrder.cart}
			currency={child.currency}
			childAllergens={child.allergens}
			submitLabel={t("purchases.lunch.submit", { weekday: formatDate(lunchOrder.date, language, "weekday") })}
			onSubmit={lunchOrder.placeOrder}
		/>
	)

	return (
		<Screen
			title={t("purchases.title")}
			headerActions={
				isOwner && (
					<IconButton
						icon="options-outline"
						accessibilityLabel={t("purchases.settings.title")}
						onPress={openSettings}
					/>
				)
			}
			offlineMessage={t("purchases.offline")}
			footer={footer}
		>
			<ChildPicker />
			<SpendingCard child={child} onEditLimit={isOwner ? openSettings : undefined} />
			{isOwner && child.walletMinor < account.lowBalanceMinor && (
				<Notice
					tone="orange"
					icon="wallet"
					message={t("purchases.notifications.lowBalanceTitle", { name: getFirstName(child.name) })}
				>
					<TransferButton child={child} direction="toChild" variant="surface" size="small" />
				</Notice>
			)}
			{child.approvalCounts.purchase > 0 && <AwaitingPurchases child={child} />}
			<SectionHeader
				title={t(isOwner ? "purchases.lunch.title" : "purchases.lunch.menuTitle")}
				action={{ label: t("purchases.orders.all"), onPress: () => navigation.navigate("StoreOrders") }}
			/>
			<LunchMenu child={child} lunchOrder={lunchOrder} placedOrders={placedOrders} />
			<SchoolCardRow account={account} action={isOwner && <FreezeCardButton account={account} />} />
		</Screen>
	)
}
