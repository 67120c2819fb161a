import type { ErrorCode, UploadedFile } from "@najma/domain"
import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useAction } from "../../hooks/useAction"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { Field, type FieldBinding } from "../form/Field"
import { SelectBox } from "../form/SelectBox"

/** For `useZodForm`, in a form whose file field is named "file". */
export const FILE_FIELD_BY_ERROR_CODE = {
	"file-corrupt": "file",
	"file-empty": "file",
	"file-mislabelled": "file",
	"file-password-protected": "file",
	"file-too-large": "file",
	"file-type-unsupported": "file",
	"image-too-large": "file",
} satisfies Partial<Record<ErrorCode, "file">>

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & { placeholder: string }

export function FileField<Input extends FieldValues, Output>({
	control,
	name,
	placeholder,
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const { documentPicker } = useServices()
	const {
		field,
		fieldState: { error },
	} = useController({ control, name })
	const file: UploadedFile | null | undefined = field.value

	const { runAction: pickFile } = useAction(async () => {
		const pickedFile = await documentPicker.pickDocument()
		if (pickedFile) field.onChange(pickedFile)
	})

	return (
		<Field
			label={t("certificates.upload.file")}
			hint={t("certificates.upload.fileHint")}
			error={error?.message}
		>
			<SelectBox
				label={t("certificates.upload.file")}
				valueText={file?.name ?? null}
				placeholder={placeholder}
				icon="attach"
				hasError={error !== undefined}
				onPress={pickFile}
			/>
		</Field>
	)
}
