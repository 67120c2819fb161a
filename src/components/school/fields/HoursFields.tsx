import { SCHOOL_TIME_ZONES } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../../hooks/useLocale"
import { DateField } from "../../form/DateField"
import { SelectField } from "../../form/SelectField"
import { WeekdayField } from "../../form/WeekdayField"
import type { SchoolFieldsProps } from "./schoolForm"

export function HoursFields({ form: { control } }: SchoolFieldsProps): ReactElement {
	const { t } = useLocale()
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
			<WeekdayField control={control} name="weekendDays" label={t("school.fields.weekend")} />
		</>
	)
}
