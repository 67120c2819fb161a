import { type CertificateContent, formatDate, type Language } from "@najma/domain"
import type { Image, SKRSContext2D } from "@napi-rs/canvas"
import { type Block, createBox, createSpacer, stackBlocks } from "./blocks"
import { createCitationBody } from "./citationBody"
import { drawFrame, drawWatermark } from "./frame"
import { CENTER_X, COLORS, getColumnSpan, type Page, PALETTES } from "./page"
import { drawSeal } from "./seal"
import { fillStar } from "./shapes"
import { createTableBody } from "./tableBody"
import { createTextBlock } from "./text"

/** The content of a page that the server draws, with the reference number printed under its date. */
export type PageContent = CertificateContent & { reference: string }

const HEADING_CENTER_Y = 76
const MAIN_TOP = 244
const MAIN_HEIGHT = 478
const FOOTER_TOP = 736
// Height is not quite proportional to scale, so each attempt aims slightly low.
const SCALE_MARGIN = 0.98

/** Returns the kind, title and body at the largest scale that fits between the seal and the footer. */
function createMainBlock(page: Page, content: PageContent, scale = 1): Block {
	const { language, palette } = page
	const { body } = content
	if (!body) throw new Error(`reference=${content.reference}: an uploaded document has no page to draw`)
	const isTable = body.type === "table"
	const block = stackBlocks([
		createTextBlock(page, content.label[language].toUpperCase(), {
			size: (language === "ar" ? 17 : 13) * scale,
			isBold: true,
			color: palette.text,
			// Spacing would separate joined Arabic letters.
			letterSpacing: language === "ar" ? 0 : 3.5,
		}),
		createSpacer(4 * scale),
		createTextBlock(page, content.title[language], {
			size: (isTable ? 28 : 34) * scale,
			maxLineCount: isTable ? 2 : 3,
			isBold: true,
		}),
		isTable ? createTableBody(page, content, body, scale) : createCitationBody(page, content, body, scale),
	])
	if (block.height <= MAIN_HEIGHT) return block
	return createMainBlock(page, content, scale * (MAIN_HEIGHT / block.height) * SCALE_MARGIN)
}

function drawFooter(page: Page, content: PageContent): void {
	const { context, language, palette } = page
	const columns = [
		{ text: content.issuerName[language], detail: content.issuerRole[language] },
		{ text: formatDate(content.issuedDate, language), detail: content.reference },
	]
	columns.forEach(({ text, detail }, index) => {
		const span = getColumnSpan(index, 2, 96)
		stackBlocks([
			createBox(page, span, 0.8, COLORS.gold),
			createSpacer(6),
			createTextBlock(page, text, {
				...(text.length > 30 ? { size: 10.5, maxLineCount: 2 } : { size: 14 }),
				isBold: true,
				span,
			}),
			createTextBlock(page, detail, { size: 11, color: COLORS.textSecondary, span }),
		]).drawAt(FOOTER_TOP)
	})

	const center = { x: CENTER_X, y: FOOTER_TOP + 20 }
	fillStar(context, { ...center, radius: 23 }, COLORS.gold)
	fillStar(context, { ...center, radius: 20.8 }, palette.frame)
	fillStar(context, { ...center, radius: 11.5, pointCount: 5, innerRatio: 0.48 }, COLORS.goldLight)
}

/** Draws the one layout that every kind shares. The kind changes only the colour, the emblem and the body. */
export function drawPage(
	context: SKRSContext2D,
	content: PageContent,
	language: Language,
	emblem: Image,
): void {
	const page = { context, language, palette: PALETTES[content.kind] }
	drawFrame(page)
	if (content.body?.type === "citation") drawWatermark(page)
	drawSeal(page, emblem)

	const heading = createTextBlock(page, content.heading[language], {
		size: 18,
		maxLineCount: 2,
		isBold: true,
		color: page.palette.text,
	})
	heading.drawAt(HEADING_CENTER_Y - heading.height / 2)

	const mainBlock = createMainBlock(page, content)
	// Slightly above the centre, so that the title reads as belonging to the seal.
	mainBlock.drawAt(MAIN_TOP + (MAIN_HEIGHT - mainBlock.height) * 0.35)
	drawFooter(page, content)
}
