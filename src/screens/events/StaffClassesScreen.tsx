import { queryUpcomingClasses, type School, type VirtualClass } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { StaffClassCard } from "../../components/events/StaffClassCard"
import { GradePicker } from "../../components/school/GradePicker"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useManagedGrades } from "../../hooks/school/useManagedGrades"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

type GradeClassesProps = { school: School; grades: string[]; grade: string }

function GradeClasses({ school, grades, grade }: GradeClassesProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const result = usePagedQuery(queryUpcomingClasses(school.id, grade))
	const [classToCancel, setClassToCancel] = useState<VirtualClass | null>(null)

	async function cancelClass(classId: string): Promise<void> {
		await callFunction("cancelVirtualClass", { classId })
		showSuccessToast(t("events.classes.cancelled"))
	}

	return (
		<Screen
			title={t("events.classes.title")}
			isScrollable={false}
			footer={
				<Button
					label={t("events.classes.schedule")}
					icon="add"
					onPress={() => navigation.navigate("NewVirtualClass", { grade })}
				/>
			}
		>
			<PagedList
				result={result}
				layout="cards"
				header={
					<GradePicker
						grades={grades}
						selectedGrade={grade}
						onSelect={(nextGrade) => navigation.navigate("StaffClasses", { grade: nextGrade })}
					/>
				}
				skeleton={<CardSkeletons height={170} />}
				renderRow={(virtualClass) => (
					<StaffClassCard
						virtualClass={virtualClass}
						timeZone={school.timeZone}
						onCancel={() => setClassToCancel(virtualClass)}
					/>
				)}
				empty={
					<EmptyState
						illustration="laptop"
						satellites={["spiralCalendar", "headphone", "bell"]}
						title={t("events.classes.emptyTitle")}
						message={t("events.classes.staffEmptyMessage")}
					/>
				}
			/>
			{classToCancel && (
				<ConfirmSheet
					isVisible
					onClose={() => setClassToCancel(null)}
					illustration={classToCancel.illustration}
					title={t("events.classes.cancelTitle")}
					message={t("events.classes.cancelMessage", { title: classToCancel.title })}
					confirmLabel={t("events.classes.cancel")}
					cancelLabel={t("events.classes.keep")}
					isDestructive
					onConfirm={() => cancelClass(classToCancel.id)}
				/>
			)}
		</Screen>
	)
}

export function StaffClassesScreen({
	route,
}: StaticScreenProps<{ grade: string } | undefined>): ReactElement {
	const { t } = useLocale()
	const result = combineResults({ school: useStaffSchool(), grades: useManagedGrades() })
	const title = t("events.classes.title")

	return (
		<QueryScreen title={title} result={result}>
			{({ school, grades }) => {
				const grade = grades.find((candidate) => candidate === route.params?.grade) ?? grades[0]
				if (grade !== undefined) return <GradeClasses school={school} grades={grades} grade={grade} />
				return (
					<Screen title={title}>
						<EmptyState
							illustration="school"
							title={t("events.classes.noGradesTitle")}
							message={t("events.classes.noGradesMessage")}
						/>
					</Screen>
				)
			}}
		</QueryScreen>
	)
}
