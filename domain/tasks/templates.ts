import type { IllustrationName } from "../common/illustrations"
import type { en } from "../locales/en"

export type TaskTemplate = {
	name: keyof typeof en.tasks.templates
	illustration: IllustrationName
	starCount: number
	minAge: number
	maxAge: number
}

const TASK_TEMPLATES: TaskTemplate[] = [
	{ name: "makeBed", illustration: "bed", starCount: 5, minAge: 0, maxAge: Infinity },
	{ name: "brushTeeth", illustration: "toothbrush", starCount: 2, minAge: 0, maxAge: 8 },
	{ name: "tidyToys", illustration: "teddyBear", starCount: 3, minAge: 0, maxAge: 8 },
	{ name: "getDressed", illustration: "tShirt", starCount: 2, minAge: 0, maxAge: 6 },
	{ name: "read", illustration: "openBook", starCount: 5, minAge: 6, maxAge: Infinity },
	{ name: "homework", illustration: "pencil", starCount: 10, minAge: 6, maxAge: Infinity },
	{ name: "packBag", illustration: "backpack", starCount: 3, minAge: 5, maxAge: 12 },
	{ name: "waterPlants", illustration: "pottedPlant", starCount: 3, minAge: 0, maxAge: 12 },
	{ name: "setTable", illustration: "forkAndKnifeWithPlate", starCount: 4, minAge: 5, maxAge: 12 },
	{ name: "tidyRoom", illustration: "broom", starCount: 8, minAge: 7, maxAge: Infinity },
	{ name: "feedPet", illustration: "catFace", starCount: 3, minAge: 0, maxAge: Infinity },
	{ name: "sleepOnTime", illustration: "crescentMoon", starCount: 4, minAge: 0, maxAge: 12 },
	{ name: "foldLaundry", illustration: "basket", starCount: 8, minAge: 9, maxAge: Infinity },
	{ name: "takeOutRubbish", illustration: "wastebasket", starCount: 5, minAge: 9, maxAge: Infinity },
	{ name: "washDishes", illustration: "soap", starCount: 8, minAge: 10, maxAge: Infinity },
	{ name: "washCar", illustration: "automobile", starCount: 15, minAge: 9, maxAge: Infinity },
	{ name: "exercise", illustration: "runningShoe", starCount: 6, minAge: 11, maxAge: Infinity },
	{ name: "cookMeal", illustration: "steamingBowl", starCount: 15, minAge: 13, maxAge: Infinity },
	{ name: "revise", illustration: "books", starCount: 10, minAge: 11, maxAge: Infinity },
]

export const DEFAULT_TASK_ILLUSTRATION = "clipboard"
export const TASK_ILLUSTRATIONS: IllustrationName[] = [
	DEFAULT_TASK_ILLUSTRATION,
	...TASK_TEMPLATES.map(({ illustration }) => illustration),
	"mosque",
	"abacus",
	"musicalNotes",
	"bathtub",
]

export function getTaskTemplates(age: number): TaskTemplate[] {
	return TASK_TEMPLATES.filter(({ minAge, maxAge }) => age >= minAge && age <= maxAge)
}
