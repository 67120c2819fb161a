import type { CatalogueItem, CatalogueItemKind } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { CatalogueItemForm } from "../../components/purchases/CatalogueItemForm"
import { DeleteButton } from "../../components/tasks/DeleteButton"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

function RemoveItemButton({ item }: { item: CatalogueItem }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()

	async function removeItem(): Promise<void> {
		await callFunction("removeCatalogueItem", { itemId: item.id })
		showSuccessToast(t("purchases.catalogue.removed"))
		navigation.goBack()
	}

	return (
		<DeleteButton
			label={t("common.delete")}
			title={t("purchases.catalogue.removeTitle", { name: item.name[language] })}
			message={t("purchases.catalogue.removeMessage")}
			onDelete={removeItem}
		/>
	)
}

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
			{({ school }) => (
				<CatalogueItemForm
					school={school}
					kind={kind}
					item={item}
					title={title}
					headerActions={item && <RemoveItemButton item={item} />}
				/>
			)}
		</QueryScreen>
	)
}
