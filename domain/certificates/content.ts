import * as z from "zod"
import { localizedTextSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"

export const CERTIFICATE_KINDS = ["certificate", "report", "achievement"] as const
export const certificateKindSchema = z.enum(CERTIFICATE_KINDS)
export type CertificateKind = z.infer<typeof certificateKindSchema>

export const emblemSchema = illustrationSchema.extract([
	"artistPalette",
	"books",
	"bullseye",
	"chartIncreasing",
	"crescentMoon",
	"fire",
	"firstPlaceMedal",
	"gemStone",
	"glowingStar",
	"graduationCap",
	"handshake",
	"microscope",
	"rocket",
	"soccerBall",
	"sportsMedal",
	"sun",
	"trophy",
])
export type Emblem = z.infer<typeof emblemSchema>

const figureSchema = z.object({ label: localizedTextSchema, value: localizedTextSchema })

const tableBodySchema = z.object({
	type: z.literal("table"),
	/** The line under the child's name. */
	caption: localizedTextSchema,
	/** `ratio` is the filled share of the row's bar, 0 to 1, or null for a row with no value. */
	rows: z.array(figureSchema.extend({ ratio: z.number().nullable() })),
	totals: z.array(figureSchema),
	comment: z.string(),
})
export type TableBody = z.infer<typeof tableBodySchema>

const citationBodySchema = z.object({ type: z.literal("citation"), text: localizedTextSchema })
export type CitationBody = z.infer<typeof citationBodySchema>

/** Everything that a page shows, copied at issue, so that later edits to a name or mark cannot change it. */
export const certificateContentSchema = z.object({
	kind: certificateKindSchema,
	emblem: emblemSchema,
	/** The top line: the school's name, or a dedication on a family's document. */
	heading: localizedTextSchema,
	/** What the document is, such as "Report card". */
	label: localizedTextSchema,
	title: localizedTextSchema,
	childName: z.string(),
	/** Null for an uploaded file, which the server does not draw. */
	body: z.discriminatedUnion("type", [citationBodySchema, tableBodySchema]).nullable(),
	issuerName: localizedTextSchema,
	issuerRole: localizedTextSchema,
	/** The date of issue in the school's time zone. */
	issuedDate: z.string(),
})
export type CertificateContent = z.infer<typeof certificateContentSchema>

/** The part of the content that does not depend on the issuer, the child's name or the date. */
export type CertificateWording = Pick<CertificateContent, "kind" | "emblem" | "label" | "title" | "body">
