import type { CatalogueItem, CatalogueItemKind } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CatalogueItemForm } from "../../components/purchases/CatalogueItemForm"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { IconButton } from "../../components/ui/IconButton"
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
	const [isConfirming, setIsConfirming] = useState(false)

	async function removeItem(): Promise<void> {
		await callFunction("removeCatalogueItem", { itemId: item.id })
		showSuccessToast(t("purchases.catalogue.removed"))
		navigation.goBack()
	}

	return (
		<>
			<IconButton
				icon="trash-outline"
				accessibilityLabel={t("common.delete")}
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			<ConfirmSheet
				isVisible={isConfirming}
				illustration={item.illustration}
				title={t("purchases.catalogue.removeTitle", { name: item.name[language] })}
				message={t("purchases.catalogue.removeMessage")}
				confirmLabel={t("common.delete")}
				isDestructive
				onConfirm={removeItem}
				onClose={() => setIsConfirming(false)}
			/>
		</>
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
