import type { ServerArea } from "../core/area"
import { assignCard } from "./assignCard"
import { buyStoreItems } from "./buyStoreItems"
import { cancelMealOrder } from "./cancelMealOrder"
import { cancelPurchaseRequest } from "./cancelPurchaseRequest"
import { decidePurchase } from "./decidePurchase"
import { declineExpiredPurchases } from "./declineExpiredPurchases"
import { findCardHolder } from "./findCardHolder"
import { handOverPurchase } from "./handOverPurchase"
import { placeMealOrder } from "./placeMealOrder"
import { prefetchSaleDocuments, recordNfcSale } from "./recordNfcSale"
import { refundMealOrder } from "./refundMealOrder"
import { refundPurchase } from "./refundPurchase"
import { removeCatalogueItem } from "./removeCatalogueItem"
import { saveCatalogueItem } from "./saveCatalogueItem"
import { serveMealOrder } from "./serveMealOrder"
import { setCardFrozen } from "./setCardFrozen"
import { updateStoreSettings } from "./updateStoreSettings"

export const purchasesArea: ServerArea<"purchases"> = {
	handlers: {
		assignCard,
		buyStoreItems,
		cancelMealOrder,
		cancelPurchaseRequest,
		decidePurchase,
		findCardHolder,
		handOverPurchase,
		placeMealOrder,
		recordNfcSale: { prefetchDocuments: prefetchSaleDocuments, handleRequest: recordNfcSale },
		refundMealOrder,
		refundPurchase,
		removeCatalogueItem,
		saveCatalogueItem,
		serveMealOrder,
		setCardFrozen,
		updateStoreSettings,
	},
	jobs: { declineExpiredPurchases: { schedule: "every 1 minutes", run: declineExpiredPurchases } },
}
