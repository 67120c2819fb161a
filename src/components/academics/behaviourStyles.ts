import type { BehaviourKind, IllustrationName } from "@najma/domain"
import type { Tone } from "../../helpers/theme"

/** `illustration` is for a note that uses no preset. */
export const BEHAVIOUR_STYLES: Record<BehaviourKind, { tone: Tone; illustration: IllustrationName }> = {
	positive: { tone: "green", illustration: "thumbsUp" },
	concern: { tone: "orange", illustration: "memo" },
}
