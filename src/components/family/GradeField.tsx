import type { School } from "@najma/domain"
import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "../form/ChipField"
import { Notice } from "../ui/Notice"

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
