import type { AttendanceStatus } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"
import { getStatusStyle } from "./attendanceStyles"

export function AttendancePill({ status }: { status: AttendanceStatus }): ReactElement {
	const { t } = useLocale()
	return <Pill label={t(`academics.statuses.${status}`)} {...getStatusStyle(status)} />
}
