import { type CertificateContent, type CitationBody, getTranslate } from "@najma/domain"
import { alignBlocks, type Block, createBox, createSpacer, stackBlocks } from "./blocks"
import { CENTER_X, COLORS, CONTENT_SPAN, insetSpan, type Page } from "./page"
import { fillStar } from "./shapes"
import { createTextBlock } from "./text"

const RULE_WIDTH = 84
const RULE_OFFSET = 32

function createDivider(page: Page): Block {
	const stars: Block = {
		height: 18,
		drawAt(top) {
			for (const offset of [-19, 0, 19]) {
				const star = { x: CENTER_X + offset, y: top + 9, radius: offset === 0 ? 9 : 5, innerRatio: 0.58 }
				fillStar(page.context, star, COLORS.gold)
			}
		},
	}
	const rules = [CENTER_X - RULE_OFFSET - RULE_WIDTH, CENTER_X + RULE_OFFSET].map((start) =>
		createBox(page, { start, width: RULE_WIDTH }, 1.2, COLORS.gold),
	)
	return alignBlocks([stars, ...rules])
}

export function createCitationBody(
	page: Page,
	content: CertificateContent,
	body: CitationBody,
	scale: number,
): Block {
	const t = getTranslate(page.language)
	const leadIn = t(
		content.kind === "achievement" ? "certificates.page.earnedBy" : "certificates.page.awardedTo",
	)
	return stackBlocks([
		createSpacer(44 * scale),
		createTextBlock(page, leadIn, { size: 16 * scale, color: COLORS.textSecondary }),
		createSpacer(6 * scale),
		createTextBlock(page, content.childName, {
			size: 52 * scale,
			// A name of ordinary length looks better slightly smaller than broken in two.
			maxLineCount: content.childName.length > 24 ? 2 : 1,
			isBold: true,
			color: page.palette.text,
		}),
		createSpacer(12 * scale),
		createDivider(page),
		createSpacer(22 * scale),
		createTextBlock(page, body.text[page.language], {
			size: 19 * scale,
			maxLineCount: 9,
			span: insetSpan(CONTENT_SPAN, 14),
		}),
	])
}
