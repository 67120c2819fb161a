import { useWindowDimensions } from "react-native"

const REGULAR_MIN_WIDTH = 375

/** True on a small phone, and on a larger one whose text scale leaves as little width. */
export function useIsNarrowWindow(): boolean {
	const { width, fontScale } = useWindowDimensions()
	return width / fontScale < REGULAR_MIN_WIDTH
}
