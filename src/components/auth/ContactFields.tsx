import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import { TextField } from "../form/TextField"

/** The fields of `contactDetailsSchema`, bound to the enclosing FormProvider. `hasEmail` adds "email". */
export function ContactFields({ hasEmail = false }: { hasEmail?: boolean }): ReactElement {
	const { t } = useLocale()
	const { control, setFocus } = useFormContext()

	return (
		<>
			<TextField
				control={control}
				name="name"
				label={t("auth.fields.name")}
				kind="name"
				autoComplete="name"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => setFocus(hasEmail ? "email" : "phone")}
			/>
			{hasEmail && (
				<TextField
					control={control}
					name="email"
					label={t("auth.fields.email")}
					kind="email"
					returnKeyType="next"
					submitBehavior="submit"
					onSubmitEditing={() => setFocus("phone")}
				/>
			)}
			<TextField control={control} name="phone" label={t("auth.fields.phone")} kind="phone" />
		</>
	)
}
