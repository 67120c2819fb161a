import { formatDateRange, type Term, termInputSchema } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useLocale } from "../../../hooks/useLocale"
import { useZodForm } from "../../../hooks/useZodForm"
import { DateField } from "../../form/DateField"
import { Field } from "../../form/Field"
import { IllustrationTile } from "../../ui/Tile"
import { type ItemEditorProps, NamedItemList } from "./NamedItemList"
import { NamedItemSheet } from "./NamedItemSheet"
import type { SchoolFieldsProps } from "./schoolForm"

function TermSheet({ item, isNew, onSave, onClose }: ItemEditorProps<Term>): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({ schema: termInputSchema, defaultValues: item, onSubmit: onSave })
	const title = t(isNew ? "school.fields.addTerm" : "school.fields.editTerm")
	return (
		<NamedItemSheet form={form} title={title} onClose={onClose}>
			<DateField control={form.control} name="startDate" label={t("school.fields.startDate")} />
			<DateField control={form.control} name="endDate" label={t("school.fields.endDate")} />
		</NamedItemSheet>
	)
}

export function TermsField({ form, label }: SchoolFieldsProps & { label?: string }): ReactElement {
	const { t, language } = useLocale()
	const { field, fieldState } = useController({ control: form.control, name: "terms" })
	return (
		<Field label={label} error={fieldState.error?.message}>
			<NamedItemList
				items={field.value}
				onChange={field.onChange}
				addLabel={t("school.fields.addTerm")}
				createItem={() => ({ id: randomUUID(), name: { en: "", ar: "" }, startDate: "", endDate: "" })}
				getRowProps={(term) => ({
					leading: <IllustrationTile name="spiralCalendar" size={40} />,
					subtitle: formatDateRange(term, language, "full"),
				})}
				renderEditor={(editorProps) => <TermSheet {...editorProps} />}
			/>
		</Field>
	)
}
