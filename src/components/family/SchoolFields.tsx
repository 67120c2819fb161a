import { hasErrorCode } from "@najma/domain"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { ActivityIndicator } from "react-native"
import { theme } from "../../helpers/theme"
import { useSchoolLookup } from "../../hooks/family/useSchoolLookup"
import { useLocale } from "../../hooks/useLocale"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { ErrorNotice } from "../ui/Notice"
import { GradeField } from "./GradeField"

/** The fields of `schoolChoiceSchema`, bound to the enclosing FormProvider. A valid code shows the grades. */
export function SchoolFields(): ReactElement {
	const { t } = useLocale()
	const { control } = useFormContext()
	const { school, error, isLoading, retryLookup } = useSchoolLookup(useWatch({ control, name: "joinCode" }))
	const canRetry = Boolean(error) && !hasErrorCode(error, "join-code-invalid")

	return (
		<>
			<TextField
				control={control}
				name="joinCode"
				label={t("family.childForm.joinCode")}
				hint={school || error ? undefined : t("family.childForm.joinCodeHint")}
				kind="code"
				trailing={
					isLoading && (
						<ActivityIndicator
							aria-busy
							aria-label={t("family.childForm.findingSchool")}
							color={theme.colors.primary}
						/>
					)
				}
			/>
			<ErrorNotice error={error} />
			{canRetry && (
				<Button
					label={t("common.retry")}
					icon="refresh"
					variant="surface"
					size="small"
					onPress={retryLookup}
				/>
			)}
			{school && <GradeField school={school} />}
		</>
	)
}
