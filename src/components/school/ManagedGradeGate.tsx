import type { School } from "@najma/domain"
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"
import { QueryScreen } from "../ui/QueryScreen"
import { Screen } from "../ui/Screen"
import { GradePicker } from "./GradePicker"

export type GradeScreenProps = StaticScreenProps<{ grade: string } | undefined>

export type GradeSelection = { school: School; grade: string; gradePicker: ReactNode }

type Props = GradeScreenProps & {
	/** The title of the screen that shows until there is a grade to render. */
	title: string
	/** Renders the whole screen. */
	children: (selection: GradeSelection) => ReactNode
}

/** The root of a staff screen about one of the user's grades. The selection is the route's `grade` parameter. */
export function ManagedGradeGate({ route, title, children }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = combineResults({ school: useStaffSchool(), grades: useManagedGrades() })

	function selectGrade(grade: string): void {
		navigation.dispatch(CommonActions.setParams({ grade }))
	}

	return (
		<QueryScreen title={title} result={result}>
			{({ school, grades }) => {
				const grade = grades.find((candidate) => candidate === route.params?.grade) ?? grades[0]
				if (grade === undefined) {
					return (
						<Screen title={title}>
							<EmptyState
								illustration="school"
								title={t("school.class.noGradesTitle")}
								message={t("school.class.noGradesMessage")}
							/>
						</Screen>
					)
				}
				const gradePicker = <GradePicker grades={grades} selectedGrade={grade} onSelect={selectGrade} />
				return children({ school, grade, gradePicker })
			}}
		</QueryScreen>
	)
}
