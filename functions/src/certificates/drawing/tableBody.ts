import { type CertificateContent, getTranslate, type TableBody } from "@najma/domain"
import { alignBlocks, type Block, createBox, createSpacer, stackBlocks } from "./blocks"
import { COLORS, getColumnSpan, insetSpan, type Page, type Span } from "./page"
import { createTextBlock } from "./text"

const MAX_SINGLE_COLUMN_ROW_COUNT = 8
const MIDDLE_THIRD = getColumnSpan(1, 3, 0)

/** The share of a row's width that its label and its value take. The bar takes the rest. */
const ROW_SHARES = { singleColumn: { label: 0.34, value: 0.2 }, twoColumns: { label: 0.56, value: 0.16 } }

function createBar(page: Page, span: Span, height: number, ratio: number | null): Block {
	const track = createBox(page, span, height, page.palette.tint)
	if (!ratio) return track
	const filledSpan = { ...span, width: Math.max(span.width * ratio, height) }
	return alignBlocks([track, createBox(page, filledSpan, height, page.palette.accent)])
}

function createRows(page: Page, rows: TableBody["rows"], scale: number): Block {
	const columnCount = rows.length > MAX_SINGLE_COLUMN_ROW_COUNT ? 2 : 1
	const shares = columnCount === 1 ? ROW_SHARES.singleColumn : ROW_SHARES.twoColumns
	const size = (columnCount === 1 ? 14 : 12.5) * scale
	const rowsPerColumn = Math.ceil(rows.length / columnCount)

	function createRow({ label, value, ratio }: TableBody["rows"][number], { start, width }: Span): Block {
		const labelSpan = { start, width: width * shares.label - 6 }
		const barSpan = {
			start: start + width * shares.label,
			width: width * (1 - shares.label - shares.value) - 4,
		}
		const valueSpan = { start: start + width * (1 - shares.value), width: width * shares.value }
		const labelText = label[page.language]
		// Two lines at 70% are as high as the row, so a long label keeps the columns level.
		const labelStyle = labelText.length > 30 ? { size: size * 0.7, maxLineCount: 2 } : { size }
		return alignBlocks([
			createSpacer(size * 2.1),
			createTextBlock(page, labelText, { ...labelStyle, span: labelSpan, align: "start" }),
			createBar(page, barSpan, size * 0.55, ratio),
			createTextBlock(page, value[page.language], { size, isBold: true, span: valueSpan, align: "end" }),
		])
	}

	const columns = Array.from({ length: columnCount }, (_, columnIndex) => {
		const columnRows = rows.slice(columnIndex * rowsPerColumn, (columnIndex + 1) * rowsPerColumn)
		return stackBlocks(columnRows.map((row) => createRow(row, getColumnSpan(columnIndex, columnCount, 34))))
	})
	return alignBlocks(columns, "top")
}

function createTotals(page: Page, totals: TableBody["totals"], scale: number): Block {
	const { language, palette } = page
	const tiles = totals.map(({ label, value }, index) => {
		const tileSpan = totals.length === 1 ? MIDDLE_THIRD : getColumnSpan(index, totals.length, 8)
		const span = insetSpan(tileSpan, 6)
		const isHighlighted = index === 0
		const color = isHighlighted ? COLORS.white : palette.frame
		return alignBlocks([
			createBox(page, tileSpan, 56 * scale, isHighlighted ? palette.frame : palette.tint),
			stackBlocks([
				createTextBlock(page, value[language], { size: 19 * scale, isBold: true, color, span }),
				createTextBlock(page, label[language], { size: 11 * scale, color, span }),
			]),
		])
	})
	return alignBlocks(tiles)
}

function createComment(page: Page, comment: string, scale: number): Block {
	const label = getTranslate(page.language)("certificates.report.comment")
	return stackBlocks(
		[
			createTextBlock(page, label, { size: 11.5 * scale, isBold: true, color: page.palette.text }),
			createTextBlock(page, comment, { size: 13.5 * scale, maxLineCount: 7 }),
		],
		2,
	)
}

export function createTableBody(
	page: Page,
	content: CertificateContent,
	body: TableBody,
	scale: number,
): Block {
	const recipient = stackBlocks([
		createSpacer(4 * scale),
		createTextBlock(page, content.childName, { size: 26 * scale, isBold: true, color: page.palette.text }),
		createTextBlock(page, body.caption[page.language], { size: 12.5 * scale, color: COLORS.textSecondary }),
	])
	const blocks = [recipient, createRows(page, body.rows, scale), createTotals(page, body.totals, scale)]
	if (body.comment) blocks.push(createComment(page, body.comment, scale))
	return stackBlocks(blocks, 14 * scale)
}
