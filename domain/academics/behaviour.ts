import * as z from "zod"
import type { User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { childIdsSchema, noteSchema } from "../common/fields"
import type { IllustrationName } from "../common/illustrations"
import { childScopeSchema } from "../family/child"

export const BEHAVIOUR_KINDS = ["positive", "concern"] as const
const behaviourKindSchema = z.enum(BEHAVIOUR_KINDS)
export type BehaviourKind = z.infer<typeof behaviourKindSchema>

/** A note stores a preset's id, so that each reader sees it in their own language. */
export const BEHAVIOUR_PRESETS = {
	helpedClassmate: { kind: "positive", illustration: "clappingHands" },
	participated: { kind: "positive", illustration: "lightBulb" },
	workedHard: { kind: "positive", illustration: "bullseye" },
	teamwork: { kind: "positive", illustration: "handshake" },
	kindness: { kind: "positive", illustration: "redHeart" },
	improved: { kind: "positive", illustration: "rocket" },
	missingHomework: { kind: "concern", illustration: "notebook" },
	unprepared: { kind: "concern", illustration: "backpack" },
	distracted: { kind: "concern", illustration: "cloud" },
	talking: { kind: "concern", illustration: "speechBalloon" },
	lateToClass: { kind: "concern", illustration: "alarmClock" },
	disagreement: { kind: "concern", illustration: "bustsInSilhouette" },
} satisfies Record<string, { kind: BehaviourKind; illustration: IllustrationName }>

export type BehaviourPresetId = keyof typeof BEHAVIOUR_PRESETS
const PRESET_IDS = Object.keys(BEHAVIOUR_PRESETS) as BehaviourPresetId[]
const presetIdSchema = z.enum(PRESET_IDS).nullable()

export function listBehaviourPresetIds(kind: BehaviourKind): BehaviourPresetId[] {
	return PRESET_IDS.filter((presetId) => BEHAVIOUR_PRESETS[presetId].kind === kind)
}

const behaviourNoteSchema = childScopeSchema.extend({
	id: z.string(),
	date: z.string(),
	kind: behaviourKindSchema,
	presetId: presetIdSchema,
	text: z.string(),
	staffId: z.string(),
	/** Null once the author's account is deleted. */
	staffName: z.string().nullable(),
	createdAt: z.string(),
})
export type BehaviourNote = z.infer<typeof behaviourNoteSchema>
export const behaviourNotesCollection = defineCollection("behaviourNotes", behaviourNoteSchema)

export const behaviourNoteInputSchema = z
	.object({ childIds: childIdsSchema, kind: behaviourKindSchema, presetId: presetIdSchema, text: noteSchema })
	.refine(
		({ kind, presetId, text }) => (presetId ? BEHAVIOUR_PRESETS[presetId].kind === kind : text !== ""),
		{
			path: ["text"],
			error: "academics.validation.presetOrText",
		},
	)

export function canDeleteBehaviourNote(user: User, note: BehaviourNote): boolean {
	return note.staffId === user.id || user.permissions.includes("admin")
}
