import {
	type CatalogueItem,
	catalogueItemFieldsSchema,
	type CatalogueItemKind,
	createMoneyTextSchema,
	formatAmount,
	getSchoolWeekdays,
	type School,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Controller } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { AllergenField } from "../form/AllergenField"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { MoneyField } from "../form/MoneyField"
import { WeekdayField } from "../form/WeekdayField"
import { NameFields } from "../school/fields/NameFields"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { ITEM_ILLUSTRATIONS } from "./itemIllustrations"

type Props = {
	school: School
	kind: CatalogueItemKind
	/** The item to edit; a new one when omitted. */
	item?: CatalogueItem
	title: string
}

export function CatalogueItemForm({ school, kind, item, title }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const schoolWeekdays = getSchoolWeekdays(school)
	const form = useZodForm({
		schema: catalogueItemFieldsSchema.extend({ priceMinor: createMoneyTextSchema(school.currency) }),
		defaultValues: item
			? { ...item, priceMinor: formatAmount(item.priceMinor, school.currency) }
			: {
					kind,
					name: { en: "", ar: "" },
					priceMinor: "",
					illustration: ITEM_ILLUSTRATIONS[kind][0],
					allergens: [],
					weekdays: schoolWeekdays,
					isAvailable: true,
				},
		syncsDefaultValues: item !== undefined,
		async onSubmit(fields) {
			await callFunction("saveCatalogueItem", { ...fields, itemId: item?.id ?? requestId })
			showSuccessToast(t("purchases.catalogue.saved"))
			navigation.goBack()
		},
	})
	const { control } = form

	async function removeItem(itemId: string): Promise<void> {
		await callFunction("removeCatalogueItem", { itemId })
		showSuccessToast(t("purchases.catalogue.removed"))
		navigation.goBack()
	}

	return (
		<DeletableFormScreen
			title={title}
			deletion={
				item && {
					label: t("common.delete"),
					title: t("purchases.catalogue.removeTitle", { name: item.name[language] }),
					message: t("purchases.catalogue.removeMessage"),
					onDelete: () => removeItem(item.id),
				}
			}
			form={form}
			submitLabel={t("common.save")}
		>
			<IllustrationField control={control} name="illustration" options={ITEM_ILLUSTRATIONS[kind]} />
			<NameFields control={control} />
			<MoneyField
				control={control}
				name="priceMinor"
				currency={school.currency}
				label={t("purchases.catalogue.price")}
			/>
			<Controller
				control={control}
				name="isAvailable"
				render={({ field }) => (
					<RowGroup>
						<CheckRow
							label={t("purchases.catalogue.onSale")}
							description={t("purchases.catalogue.onSaleHint")}
							isChecked={field.value}
							onChange={field.onChange}
						/>
					</RowGroup>
				)}
			/>
			{kind === "meal" && (
				<WeekdayField
					control={control}
					name="weekdays"
					label={t("purchases.catalogue.weekdays")}
					weekdays={schoolWeekdays}
				/>
			)}
			<AllergenField control={control} name="allergens" label={t("purchases.catalogue.allergens")} />
		</DeletableFormScreen>
	)
}
