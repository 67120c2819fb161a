import type { CertificateKind } from "@najma/domain"
import type { Tone } from "../../helpers/theme"

export const A4_ASPECT_RATIO = 210 / 297

export const KIND_TONES: Record<CertificateKind, Tone> = {
	certificate: "gold",
	report: "blue",
	achievement: "violet",
}
