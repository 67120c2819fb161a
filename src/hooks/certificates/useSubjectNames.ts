import { useStaffSchool } from "../school/useSchool"
import { useLocale } from "../useLocale"

/** Returns the names of the school's subjects as one list, such as "Maths, Art". */
export function useSubjectNames(subjectIds: string[]): string {
	const { t, language } = useLocale()
	const subjects = useStaffSchool().data?.subjects ?? []
	return subjects
		.filter(({ id }) => subjectIds.includes(id))
		.map(({ name }) => name[language])
		.join(t("common.listSeparator"))
}
