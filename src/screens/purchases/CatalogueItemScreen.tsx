import type { CatalogueItemKind } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { CatalogueItemForm } from "../../components/purchases/CatalogueItemForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

export function CatalogueItemScreen({
	route,
}: StaticScreenProps<{ kind: CatalogueItemKind; itemId?: string }>): ReactElement {
	const { t } = useLocale()
	const { kind, itemId } = route.params
	const result = useCatalogue(useStaffUser().schoolId)
	const item = result.data?.items.find(({ id }) => id === itemId)
	const title = t(`purchases.catalogue.${kind}.${itemId ? "edit" : "add"}`)

	return (
		<QueryScreen title={title} result={result}>
			{({ school }) => <CatalogueItemForm school={school} kind={kind} item={item} title={title} />}
		</QueryScreen>
	)
}
