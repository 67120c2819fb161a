import type { CatalogueItemKind, IllustrationName } from "@najma/domain"

const SNACKS: IllustrationName[] = [
	"beverageBox",
	"sandwich",
	"glassOfMilk",
	"droplet",
	"croissant",
	"cookie",
	"cupcake",
	"doughnut",
	"popcorn",
	"redApple",
	"banana",
	"grapes",
	"strawberry",
	"softIceCream",
]
const SUPPLIES: IllustrationName[] = [
	"pencil",
	"notebook",
	"straightRuler",
	"crayon",
	"artistPalette",
	"tShirt",
	"backpack",
	"shoppingBags",
]
const DISHES: IllustrationName[] = [
	"stuffedFlatbread",
	"falafel",
	"curryRice",
	"spaghetti",
	"pizza",
	"hamburger",
	"poultryLeg",
	"greenSalad",
	"steamingBowl",
	"bentoBox",
	"burrito",
	"pancakes",
]

/** The pictures that a clerk chooses from. The first is the default. */
export const ITEM_ILLUSTRATIONS: Record<CatalogueItemKind, IllustrationName[]> = {
	store: [...SNACKS, ...SUPPLIES, ...DISHES],
	meal: [...DISHES, ...SNACKS],
}
