import { AssignCardScreen } from "../../screens/purchases/AssignCardScreen"
import { CatalogueItemScreen } from "../../screens/purchases/CatalogueItemScreen"
import { ChildStoreScreen } from "../../screens/purchases/ChildStoreScreen"
import { DaySalesScreen } from "../../screens/purchases/DaySalesScreen"
import { MealOrderDetailScreen } from "../../screens/purchases/MealOrderDetailScreen"
import { MealServiceScreen } from "../../screens/purchases/MealServiceScreen"
import { PurchaseDetailScreen } from "../../screens/purchases/PurchaseDetailScreen"
import { SalesScreen } from "../../screens/purchases/SalesScreen"
import { StoreItemsScreen } from "../../screens/purchases/StoreItemsScreen"
import { StoreOrdersScreen } from "../../screens/purchases/StoreOrdersScreen"
import { StoreScreen } from "../../screens/purchases/StoreScreen"
import { StoreSettingsScreen } from "../../screens/purchases/StoreSettingsScreen"
import { StudentCardsScreen } from "../../screens/purchases/StudentCardsScreen"
import { UncollectedPurchasesScreen } from "../../screens/purchases/UncollectedPurchasesScreen"
import { WeeklyMenuScreen } from "../../screens/purchases/WeeklyMenuScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const purchasesScreens = {
	Store: { component: StoreScreen, access: ["parent", "guardian"], path: "store" },
	ChildStore: { component: ChildStoreScreen, access: ["child"], path: "store" },
	StoreSettings: { component: StoreSettingsScreen, access: ["parent"], path: "store/settings" },
	StoreOrders: {
		component: StoreOrdersScreen,
		access: ["parent", "guardian", "child"],
		path: "store/orders",
	},
	PurchaseDetail: {
		component: PurchaseDetailScreen,
		access: ["parent", "guardian", "child", "clerk"],
		path: "purchases/:purchaseId",
	},
	MealOrderDetail: {
		component: MealOrderDetailScreen,
		access: ["parent", "guardian", "child", "clerk"],
		path: "meals/:mealOrderId",
	},
	Sales: {
		component: SalesScreen,
		access: ["clerk"],
		path: "sales",
		tab: { labelKey: "purchases.sale.tab", icon: "storefront", position: 2 },
	},
	UncollectedPurchases: {
		component: UncollectedPurchasesScreen,
		access: ["clerk"],
		path: "sales/uncollected",
	},
	MealService: { component: MealServiceScreen, access: ["clerk"], path: "sales/meals" },
	DaySales: { component: DaySalesScreen, access: ["clerk"], path: "sales/today" },
	StoreItems: { component: StoreItemsScreen, access: ["clerk"], path: "sales/items" },
	WeeklyMenu: { component: WeeklyMenuScreen, access: ["clerk"], path: "sales/menu" },
	CatalogueItem: { component: CatalogueItemScreen, access: ["clerk"] },
	StudentCards: { component: StudentCardsScreen, access: ["clerk"], path: "sales/cards" },
	AssignCard: { component: AssignCardScreen, access: ["clerk"], path: "sales/cards/:studentId" },
} satisfies ScreenDefinitions
