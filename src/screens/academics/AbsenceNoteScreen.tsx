import { ABSENCE_REASONS, absenceNoteInputSchema, type Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { useWatch } from "react-hook-form"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { ChipField } from "../../components/form/ChipField"
import { DateField } from "../../components/form/DateField"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { Avatar } from "../../components/ui/Avatar"
import { ListRow } from "../../components/ui/ListRow"
import { RowGroup } from "../../components/ui/RowGroup"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

function AbsenceNoteForm({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const today = useToday(child.timeZone)
	const form = useZodForm({
		schema: absenceNoteInputSchema,
		defaultValues: { startDate: today, endDate: today, reason: "illness", text: "" },
		async onSubmit(values) {
			await callFunction("sendAbsenceNote", { ...values, requestId, childId: child.id })
			showSuccessToast(t("academics.absence.sent"))
			navigation.goBack()
		},
	})
	const { control, setValue } = form
	const startDate = useWatch({ control, name: "startDate" })

	// Most absences last one day, so choosing the first day sets the last day too.
	useEffect(() => setValue("endDate", startDate), [setValue, startDate])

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
			<DateField control={control} name="startDate" label={t("school.fields.startDate")} />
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
	return (
		<SelectedChildGate title={t("academics.absence.title")} requiresEnrollment>
			{(child) => <AbsenceNoteForm child={child} />}
		</SelectedChildGate>
	)
}
