import type { IllustrationName } from "@najma/domain"

const ILLUSTRATIONS_BY_SUBJECT_ID = new Map<string, IllustrationName>([
	["arabic", "scroll"],
	["maths", "abacus"],
	["science", "microscope"],
	["english", "books"],
	["art", "artistPalette"],
])

/** The default subjects have a picture each; those that a school adds share one. */
export function getSubjectIllustration(subjectId: string): IllustrationName {
	return ILLUSTRATIONS_BY_SUBJECT_ID.get(subjectId) ?? "openBook"
}
