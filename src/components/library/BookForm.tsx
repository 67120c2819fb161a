import { BOOK_GENRES, type BookFields, bookFieldsSchema, createNumberTextSchema } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { ChipField } from "../form/ChipField"
import { FormScreen } from "../form/FormScreen"
import { TextField } from "../form/TextField"
import { Column, Row } from "../ui/Layout"
import { BookCover } from "./BookCover"
import { GenreIcon } from "./GenreIcon"

const bookFormSchema = bookFieldsSchema.extend({
	copyCount: createNumberTextSchema(bookFieldsSchema.shape.copyCount),
})

type Props = {
	screenTitle: string
	initialFields: BookFields
	onSave: (fields: BookFields) => Promise<unknown>
}

/** The whole screen that adds or edits a book, with a live preview of its cover. */
export function BookForm({ screenTitle, initialFields, onSave }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const form = useZodForm({
		schema: bookFormSchema,
		defaultValues: { ...initialFields, copyCount: String(initialFields.copyCount) },
		syncsDefaultValues: true,
		fieldsByErrorCode: { "copy-count-too-low": "copyCount" },
		async onSubmit(fields) {
			await onSave(fields)
			showSuccessToast(t("library.form.saved"))
			navigation.goBack()
		},
	})
	const { control } = form
	const [title, genre] = useWatch({ control, name: ["title", "genre"] })

	return (
		<FormScreen title={screenTitle} form={form} submitLabel={t("common.save")}>
			<Row>
				<BookCover book={{ title, genre }} width={96} />
				<Column fill gap="md">
					<TextField control={control} name="title" label={t("library.form.title")} />
					<TextField control={control} name="author" kind="name" label={t("library.form.author")} />
				</Column>
			</Row>
			<ChipField
				control={control}
				name="genre"
				label={t("library.form.genre")}
				options={BOOK_GENRES.map((value) => ({
					value,
					label: t(`library.genres.${value}`),
					leading: <GenreIcon genre={value} />,
				}))}
			/>
			<TextField control={control} name="copyCount" kind="integer" label={t("library.form.copyCount")} />
			<TextField control={control} name="summary" multiline label={t("library.form.summary")} />
		</FormScreen>
	)
}
