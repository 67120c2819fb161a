import { type Subject, subjectInputSchema } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useLocale } from "../../../hooks/useLocale"
import { useZodForm } from "../../../hooks/useZodForm"
import { getSubjectIllustration } from "../../academics/subjectIllustrations"
import { Field } from "../../form/Field"
import { IllustrationTile } from "../../ui/Tile"
import { type ItemEditorProps, NamedItemList } from "./NamedItemList"
import { NamedItemSheet } from "./NamedItemSheet"
import type { SchoolFieldsProps } from "./schoolForm"

function SubjectSheet({ item, isNew, onSave, onClose }: ItemEditorProps<Subject>): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({ schema: subjectInputSchema, defaultValues: item, onSubmit: onSave })
	const title = t(isNew ? "school.fields.addSubject" : "school.fields.editSubject")
	return <NamedItemSheet form={form} title={title} onClose={onClose} />
}

export function SubjectsField({ form, label }: SchoolFieldsProps & { label?: string }): ReactElement {
	const { t, language } = useLocale()
	const { field, fieldState } = useController({ control: form.control, name: "subjects" })
	return (
		<Field label={label} error={fieldState.error?.message}>
			<NamedItemList
				items={field.value}
				onChange={field.onChange}
				addLabel={t("school.fields.addSubject")}
				createItem={() => ({ id: randomUUID(), name: { en: "", ar: "" } })}
				getRowProps={({ id, name }) => ({
					leading: <IllustrationTile name={getSubjectIllustration(id)} size={40} />,
					subtitle: language === "en" ? name.ar : name.en,
				})}
				renderEditor={(editorProps) => <SubjectSheet {...editorProps} />}
			/>
		</Field>
	)
}
