import { formatDate, getWeekday, listDatesInRange, SCHOOL_TIME_ZONES } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../../hooks/useLocale"
import { ChipField } from "../../form/ChipField"
import { DateField } from "../../form/DateField"
import { SelectField } from "../../form/SelectField"
import type { SchoolFieldsProps } from "./schoolForm"

// Any Sunday to Saturday, to name the weekdays.
const WEEK_DATES = listDatesInRange({ startDate: "2023-01-01", endDate: "2023-01-07" })

export function HoursFields({ form: { control } }: SchoolFieldsProps): ReactElement {
	const { t, language } = useLocale()
	return (
		<>
			<SelectField
				control={control}
				name="timeZone"
				label={t("school.fields.timeZone")}
				options={SCHOOL_TIME_ZONES.map((value) => ({ value, label: t(`school.timeZones.${value}`) }))}
			/>
			<ChipField
				control={control}
				name="weekendDays"
				label={t("school.fields.weekend")}
				options={WEEK_DATES.map((date) => ({
					value: getWeekday(date),
					label: formatDate(date, language, "shortWeekday"),
				}))}
			/>
			<DateField
				control={control}
				name="dismissalTime"
				mode="time"
				label={t("school.fields.dismissalTime")}
			/>
		</>
	)
}
