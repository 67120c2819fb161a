import { getLeftX, type Page, type Span } from "./page"

/** A part of the page that is measured first and drawn once its position is known. */
export type Block = { height: number; drawAt: (top: number) => void }

export function createSpacer(height: number): Block {
	return { height, drawAt: () => {} }
}

export function stackBlocks(blocks: Block[], gap = 0): Block {
	return {
		height: blocks.reduce((sum, block) => sum + block.height, gap * Math.max(blocks.length - 1, 0)),
		drawAt(top) {
			let blockTop = top
			for (const block of blocks) {
				block.drawAt(blockTop)
				blockTop += block.height + gap
			}
		},
	}
}

/** Draws blocks in one horizontal band, as high as the tallest. */
export function alignBlocks(blocks: Block[], alignment: "top" | "middle" = "middle"): Block {
	const height = Math.max(0, ...blocks.map((block) => block.height))
	return {
		height,
		drawAt(top) {
			for (const block of blocks) block.drawAt(alignment === "top" ? top : top + (height - block.height) / 2)
		},
	}
}

export function createBox(page: Page, span: Span, height: number, color: string): Block {
	return {
		height,
		drawAt(top) {
			page.context.fillStyle = color
			page.context.beginPath()
			page.context.roundRect(getLeftX(page, span), top, span.width, height, Math.min(10, height / 2))
			page.context.fill()
		},
	}
}
