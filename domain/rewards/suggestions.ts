// A suggestion's illustration is also the key of its translated name.
import type { IllustrationName } from "../common/illustrations"

export const GIFT_SUGGESTIONS = [
	{ illustration: "softIceCream", starCost: 30 },
	{ illustration: "television", starCost: 40 },
	{ illustration: "crescentMoon", starCost: 50 },
	{ illustration: "popcorn", starCost: 60 },
	{ illustration: "pizza", starCost: 70 },
	{ illustration: "openBook", starCost: 90 },
	{ illustration: "artistPalette", starCost: 120 },
	{ illustration: "soccerBall", starCost: 150 },
	{ illustration: "teddyBear", starCost: 200 },
	{ illustration: "bicycle", starCost: 500 },
] as const

/** `extraStars` is added to the child's balance. */
export const GOAL_SUGGESTIONS = [
	{ illustration: "tropicalFish", extraStars: 50 },
	{ illustration: "clapperBoard", extraStars: 80 },
	{ illustration: "crown", extraStars: 100 },
	{ illustration: "camping", extraStars: 150 },
	{ illustration: "ferrisWheel", extraStars: 250 },
] as const

export const GIFT_ILLUSTRATIONS: IllustrationName[] = [
	"wrappedGift",
	...GIFT_SUGGESTIONS.map(({ illustration }) => illustration),
	"doughnut",
	"puzzlePiece",
	"rollerSkate",
	"headphone",
	"ticket",
	"tShirt",
]

export const GOAL_ILLUSTRATIONS: IllustrationName[] = [
	"trophy",
	...GOAL_SUGGESTIONS.map(({ illustration }) => illustration),
	"rocket",
	"airplane",
	"books",
	"telescope",
	"castle",
	"firstPlaceMedal",
]

/** Returns a target that is at least `extraStars` above the balance, rounded up to a multiple of ten. */
export function getSuggestedTarget(starBalance: number, extraStars: number): number {
	return Math.ceil((starBalance + extraStars) / 10) * 10
}
