import type { LocalizedText } from "@najma/domain"
import type { ReactElement } from "react"
import type { Control, FieldPath } from "react-hook-form"
import { useLocale } from "../../../hooks/useLocale"
import { TextField } from "../../form/TextField"

type Props<Input extends { name: LocalizedText }, Output> = { control: Control<Input, unknown, Output> }

/** The form's `name` in both languages. */
export function NameFields<Input extends { name: LocalizedText }, Output>({
	control,
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	return (
		<>
			<TextField
				control={control}
				name={"name.en" as FieldPath<Input>}
				kind="name"
				label={t("school.fields.nameEnglish")}
			/>
			<TextField
				control={control}
				name={"name.ar" as FieldPath<Input>}
				kind="name"
				label={t("school.fields.nameArabic")}
			/>
		</>
	)
}
