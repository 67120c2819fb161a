import type { Allergen, CatalogueItem, CurrencyCode } from "@najma/domain"
import type { Cart } from "../../hooks/purchases/useCart"

/** The props of a tile or row that sets one item's quantity in a cart. */
export type CartItemProps = {
	item: CatalogueItem
	currency: CurrencyCode
	childAllergens: Allergen[]
	quantity: number
	onChangeQuantity: Cart["setQuantity"]
}
