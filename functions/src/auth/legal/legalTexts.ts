import type { LegalDocumentName } from "@najma/domain"

/** The texts are inserted into the page as they are, so they must hold no "<" or "&". */
export type LegalTexts = Record<
	LegalDocumentName,
	{ title: string; summary: string; sections: { heading: string; body: string }[] }
>
