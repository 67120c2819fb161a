import type { ReactElement, ReactNode } from "react"
import { useFormContext } from "react-hook-form"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AllergenField } from "../form/AllergenField"
import { DateField } from "../form/DateField"
import { TextField } from "../form/TextField"
import { PhotoField } from "./PhotoField"

/** The fields of `childDetailsSchema` and `photoUri`, bound to the enclosing FormProvider. */
export function ChildFields({ schoolFields }: { schoolFields: ReactNode }): ReactElement {
	const { t } = useLocale()
	const { today } = useDateFormat()
	const { control } = useFormContext()

	return (
		<>
			<PhotoField control={control} name="photoUri" />
			<TextField
				control={control}
				name="name"
				label={t("family.childForm.name")}
				hint={t("family.childForm.nameHint")}
				kind="name"
			/>
			<DateField
				control={control}
				name="birthDate"
				label={t("family.childForm.birthDate")}
				maximumDate={today}
			/>
			{schoolFields}
			<AllergenField
				control={control}
				name="allergens"
				label={t("family.childForm.allergens")}
				hint={t("family.childForm.allergensHint")}
			/>
		</>
	)
}
