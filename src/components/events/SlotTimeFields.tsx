import type { SlotTimes } from "@najma/domain"
import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { shiftEndTime } from "../../helpers/shiftEndTime"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { DateField } from "../form/DateField"
import { Grid } from "../ui/Grid"

export const DEFAULT_SLOT_TIMES: SlotTimes = { date: "", startTime: "09:00", endTime: "10:00" }

/** The date and time fields of the form in the nearest FormProvider. */
export function SlotTimeFields({ timeZone }: { timeZone: string }): ReactElement {
	const { t } = useLocale()
	const { control, getValues, setValue } = useFormContext<SlotTimes>()
	const today = useToday(timeZone)

	function moveEndTime(nextStartTime: string, startTime: string): void {
		const endTime = shiftEndTime({ startTime, endTime: getValues("endTime") }, nextStartTime)
		setValue("endTime", endTime, { shouldDirty: true, shouldValidate: true })
	}

	return (
		<>
			<DateField control={control} name="date" label={t("events.fields.date")} minimumDate={today} />
			<Grid columnCount={2}>
				<DateField
					control={control}
					name="startTime"
					onSelect={moveEndTime}
					mode="time"
					label={t("events.fields.startTime")}
				/>
				<DateField control={control} name="endTime" mode="time" label={t("events.fields.endTime")} />
			</Grid>
		</>
	)
}
