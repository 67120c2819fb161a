import { localDateSchema } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AttendanceEditor } from "../../components/academics/AttendanceEditor"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"

export function AttendanceScreen({
	route,
}: StaticScreenProps<{ grade: string; date?: string }>): ReactElement {
	const { t } = useLocale()
	const { grade, date } = route.params
	return (
		<QueryScreen title={t("academics.sections.attendance")} result={useStaffSchool()}>
			{(school) => (
				<AttendanceEditor school={school} grade={grade} initialDate={localDateSchema.safeParse(date).data} />
			)}
		</QueryScreen>
	)
}
