import type { ReactElement } from "react"
import { CatalogueList } from "../../components/purchases/CatalogueList"

export function StoreItemsScreen(): ReactElement {
	return <CatalogueList kind="store" />
}
