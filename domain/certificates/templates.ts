import * as z from "zod"
import { createLineSchema, MAX_NOTE_LENGTH, titleSchema } from "../common/fields"
import { LANGUAGES, type LocalizedText } from "../common/text"
import { localizeText } from "../locales/translator"
import { type CertificateWording, type Emblem, emblemSchema } from "./content"

export const CERTIFICATE_TEMPLATES = [
	{ id: "starOfTheWeek", emblem: "glowingStar" },
	{ id: "excellence", emblem: "trophy" },
	{ id: "mostImproved", emblem: "rocket" },
	{ id: "kindness", emblem: "handshake" },
	{ id: "attendance", emblem: "sun" },
	{ id: "reading", emblem: "books" },
	{ id: "quran", emblem: "crescentMoon" },
	{ id: "science", emblem: "microscope" },
	{ id: "art", emblem: "artistPalette" },
	{ id: "sport", emblem: "soccerBall" },
	{ id: "firstPlace", emblem: "firstPlaceMedal" },
	{ id: "appreciation", emblem: "sportsMedal" },
] as const satisfies { id: string; emblem: Emblem }[]

type CertificateTemplate = (typeof CERTIFICATE_TEMPLATES)[number]

/** Text in both languages. A language left blank takes the other one's text. */
function createBilingualSchema(textSchema: z.ZodString): z.ZodType<LocalizedText, LocalizedText> {
	return z
		.object({ en: z.string().trim(), ar: z.string().trim() })
		.overwrite(({ en, ar }) => ({ en: en || ar, ar: ar || en }))
		.pipe(z.object({ en: textSchema, ar: textSchema }))
}

export const certificateDraftSchema = z.object({
	emblem: emblemSchema,
	title: createBilingualSchema(titleSchema),
	citation: createBilingualSchema(createLineSchema(MAX_NOTE_LENGTH)),
})
export type CertificateDraft = z.infer<typeof certificateDraftSchema>

export function buildTemplateDraft({ id, emblem }: CertificateTemplate): CertificateDraft {
	return {
		emblem,
		title: localizeText((t) => t(`certificates.templates.${id}.title`)),
		citation: localizeText((t) => t(`certificates.templates.${id}.citation`)),
	}
}

export function buildDraftWording({ emblem, title, citation }: CertificateDraft): CertificateWording {
	return {
		kind: "certificate",
		emblem,
		label: localizeText((t) => t("certificates.kinds.certificate")),
		title,
		body: { type: "citation", text: citation },
	}
}

/** True while a draft's title and citation are some template's, so that replacing them loses nothing typed. */
export function hasTemplateWording({ title, citation }: CertificateDraft): boolean {
	return CERTIFICATE_TEMPLATES.map(buildTemplateDraft).some((template) =>
		LANGUAGES.every(
			(language) =>
				template.title[language] === title[language] && template.citation[language] === citation[language],
		),
	)
}
