import {
	ABSENCE_REASONS,
	absenceNoteInputSchema,
	type Child,
	getUpcomingSchoolDay,
	type School,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { ChipField } from "../../components/form/ChipField"
import { DateField } from "../../components/form/DateField"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { Avatar } from "../../components/ui/Avatar"
import { ListRow } from "../../components/ui/ListRow"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { showSuccessToast } from "../../helpers/toasts"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

function AbsenceNoteForm({ child, school }: { child: Child; school: School }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const defaultDate = getUpcomingSchoolDay(school, useToday(school.timeZone))
	const form = useZodForm({
		schema: absenceNoteInputSchema,
		defaultValues: { startDate: defaultDate, endDate: defaultDate, reason: "illness", text: "" },
		async onSubmit(values) {
			await callFunction("sendAbsenceNote", { ...values, requestId, childId: child.id })
			showSuccessToast(t("academics.absence.sent"))
			navigation.goBack()
		},
	})
	const { control, setValue } = form
	const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] })

	function moveEndDate(nextStartDate: string): void {
		const isSingleDay = startDate === endDate
		if (isSingleDay || endDate < nextStartDate) setValue("endDate", nextStartDate, { shouldValidate: true })
	}

	return (
		<FormScreen form={form} title={t("academics.absence.title")} submitLabel={t("academics.absence.submit")}>
			<RowGroup>
				<ListRow
					title={child.name}
					subtitle={t("academics.absence.recipient")}
					leading={<Avatar person={child} size={52} hasRing />}
				/>
			</RowGroup>
			<ChipField
				control={control}
				name="reason"
				label={t("academics.absence.reason")}
				options={ABSENCE_REASONS.map((value) => ({ value, label: t(`academics.reasons.${value}`) }))}
			/>
			<DateField
				control={control}
				name="startDate"
				label={t("school.fields.startDate")}
				onSelect={moveEndDate}
			/>
			<DateField
				control={control}
				name="endDate"
				label={t("school.fields.endDate")}
				minimumDate={startDate}
			/>
			<TextField control={control} name="text" label={t("academics.absence.text")} multiline />
		</FormScreen>
	)
}

export function AbsenceNoteScreen(): ReactElement {
	const { t } = useLocale()
	const title = t("academics.absence.title")
	const schoolResult = useSchool(useSelectedChild().data?.schoolId ?? null)

	return (
		<SelectedChildGate title={title} requiresEnrollment>
			{(child) => (
				<QueryScreen title={title} result={schoolResult}>
					{(school) => <AbsenceNoteForm child={child} school={school} />}
				</QueryScreen>
			)}
		</SelectedChildGate>
	)
}
