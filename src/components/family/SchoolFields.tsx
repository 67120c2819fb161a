import { hasErrorCode, type School } from "@najma/domain"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { ActivityIndicator } from "react-native"
import { theme } from "../../helpers/theme"
import { useSchoolLookup } from "../../hooks/family/useSchoolLookup"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "../form/ChipField"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { ErrorNotice, Notice } from "../ui/Notice"

/** The school's name over its grades, bound to `grade` in the enclosing FormProvider. */
export function GradeField({ school }: { school: Pick<School, "name" | "grades"> }): ReactElement {
	const { t, language } = useLocale()
	const { control } = useFormContext()
	return (
		<>
			<Notice tone="green" icon="school" message={school.name[language]} />
			<ChipField
				control={control}
				name="grade"
				label={t("family.childForm.grade")}
				options={school.grades.map((grade) => ({ value: grade, label: grade }))}
			/>
		</>
	)
}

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
