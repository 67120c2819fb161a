import { queryUpcomingClasses, type VirtualClass } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { StaffClassCard } from "../../components/events/StaffClassCard"
import {
	type GradeScreenProps,
	type GradeSelection,
	ManagedGradeGate,
} from "../../components/school/ManagedGradeGate"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function GradeClasses({ school, grade, gradePicker }: GradeSelection): ReactElement {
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
				header={gradePicker}
				skeleton={<CardSkeletons />}
				renderRow={(virtualClass) => (
					<StaffClassCard
						virtualClass={virtualClass}
						timeZone={school.timeZone}
						onCancel={setClassToCancel}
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

export function StaffClassesScreen({ route }: GradeScreenProps): ReactElement {
	const { t } = useLocale()

	return (
		<ManagedGradeGate route={route} title={t("events.classes.title")}>
			{(selection) => <GradeClasses {...selection} />}
		</ManagedGradeGate>
	)
}
