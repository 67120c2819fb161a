import {
	getLanguageDirection,
	type Language,
	languageSchema,
	LEGAL_DOCUMENT_NAMES,
	type LegalDocumentName,
} from "@najma/domain"
import { type HttpsFunction, onRequest } from "firebase-functions/https"
import * as z from "zod"
import { arabicLegalTexts } from "./arabicLegalTexts"
import { englishLegalTexts } from "./englishLegalTexts"

const TEXTS_BY_LANGUAGE = { en: englishLegalTexts, ar: arabicLegalTexts }

const querySchema = z.object({
	document: z.enum(LEGAL_DOCUMENT_NAMES).catch("terms"),
	language: languageSchema.catch("en"),
})

const STYLESHEET = `
	body { max-width: 42rem; margin: auto; padding: 16px; background: #ECF2FF; color: #1E2447; font: 1rem/1.6 system-ui, sans-serif }
	nav { display: flex; padding: 4px; border-radius: 18px; background: #FFFFFF }
	a { flex: 1; padding: 10px; border-radius: 14px; color: #5B6485; font-weight: 700; text-align: center; text-decoration: none }
	a[aria-current="true"] { background: #2A2F6B; color: #FFFFFF }
	h1 { margin: 24px 0 0 }
	h2 { margin: 16px 0 0; font-size: 1.125rem }
	p { margin: 4px 0 16px; color: #5B6485 }
	main { padding: 4px 20px; border-radius: 24px; background: #FFFFFF }`

function renderLegalPage(documentName: LegalDocumentName, language: Language): string {
	const texts = TEXTS_BY_LANGUAGE[language]
	const { title, summary, sections } = texts[documentName]
	const links = LEGAL_DOCUMENT_NAMES.map(
		(name) =>
			`<a href="?document=${name}&amp;language=${language}" aria-current="${name === documentName}">${texts[name].title}</a>`,
	)
	return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<title>${title}</title>
		<style>${STYLESHEET}</style>
	</head>
	<body>
		<nav>${links.join("")}</nav>
		<h1>${title}</h1>
		<p>${summary}</p>
		<main>${sections.map(({ heading, body }) => `<h2>${heading}</h2><p>${body}</p>`).join("")}</main>
	</body>
</html>`
}

export function createLegalEndpoint(): HttpsFunction {
	return onRequest((request, response) => {
		const { document, language } = querySchema.parse(request.query)
		response.set("Cache-Control", "public, max-age=3600").send(renderLegalPage(document, language))
	})
}
