import type { SlotPhase } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"

const PHASE_STYLES = {
	inProgress: { tone: "green", icon: "radio-button-on" },
	ended: { tone: "neutral", icon: "checkmark" },
	cancelled: { tone: "red", icon: "close-circle" },
} as const

export function PhasePill({ phase }: { phase: Exclude<SlotPhase, "upcoming"> }): ReactElement {
	const { t } = useLocale()
	return <Pill {...PHASE_STYLES[phase]} label={t(`events.phase.${phase}`)} />
}
