export const LEGAL_ENDPOINT = "serveLegalDocument"

export const LEGAL_DOCUMENT_NAMES = ["terms", "privacy"] as const
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number]
