import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"

const APPEARANCES = {
	preparing: { tone: "orange", icon: "hourglass-outline" },
	failed: { tone: "red", icon: "alert-circle" },
} as const

export function RenderStatusPill({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
	const { t } = useLocale()
	return <Pill {...APPEARANCES[status]} label={t(`certificates.status.${status}`)} />
}
