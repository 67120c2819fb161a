import { formatWeekday, SCHOOL_TIME_ZONES } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../../hooks/useLocale"
import { ChipField } from "../../form/ChipField"
import { DateField } from "../../form/DateField"
import { SelectField } from "../../form/SelectField"
import type { SchoolFieldsProps } from "./schoolForm"

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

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
			<DateField
				control={control}
				name="dismissalTime"
				mode="time"
				label={t("school.fields.dismissalTime")}
			/>
			<ChipField
				control={control}
				name="weekendDays"
				label={t("school.fields.weekend")}
				options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, language, "shortWeekday") }))}
			/>
		</>
	)
}
