import type { CertificateKind, Language } from "@najma/domain"
import type { SKRSContext2D } from "@napi-rs/canvas"

// Every length is in points, on an A4 page.
export const PAGE_WIDTH = 595
export const PAGE_HEIGHT = 842
export const CENTER_X = PAGE_WIDTH / 2
const CONTENT_WIDTH = 448
const CONTENT_START = (PAGE_WIDTH - CONTENT_WIDTH) / 2

export const COLORS = {
	white: "#FFFFFF",
	paper: "#FFFDF8",
	text: "#1E2447",
	textSecondary: "#5B6485",
	goldLight: "#FFE9A8",
	gold: "#F2B632",
	goldDark: "#C98A12",
}

type Palette = { frame: string; text: string; accent: string; tint: string }

export const PALETTES: Record<CertificateKind, Palette> = {
	certificate: { frame: "#B97D0E", text: "#8A5A00", accent: "#E9B23C", tint: "#FFF3D1" },
	report: { frame: "#1F4FA3", text: "#1F5FC4", accent: "#4C8DF0", tint: "#E2EEFF" },
	achievement: { frame: "#5533B5", text: "#6740CF", accent: "#A78BFA", tint: "#EFE9FF" },
}

export type Page = { context: SKRSContext2D; language: Language; palette: Palette }

/** A horizontal extent. `start` is the distance from the edge at which the page's language starts. */
export type Span = { start: number; width: number }

export const CONTENT_SPAN: Span = { start: CONTENT_START, width: CONTENT_WIDTH }

export function getLeftX({ language }: Page, { start, width }: Span): number {
	return language === "ar" ? PAGE_WIDTH - start - width : start
}

export function insetSpan({ start, width }: Span, inset: number): Span {
	return { start: start + inset, width: width - 2 * inset }
}

export function getColumnSpan(columnIndex: number, columnCount: number, gap: number): Span {
	const width = (CONTENT_WIDTH - gap * (columnCount - 1)) / columnCount
	return { start: CONTENT_START + columnIndex * (width + gap), width }
}
