import type { BookGenre, IllustrationName } from "@najma/domain"
import type { Tone } from "../../helpers/theme"

type GenreStyle = {
	tone: Tone
	/** The first is the genre's icon; a cover selects one by the hash of its title. */
	illustrations: [IllustrationName, ...IllustrationName[]]
}

export const GENRE_STYLES: Record<BookGenre, GenreStyle> = {
	stories: { tone: "pink", illustrations: ["teddyBear", "houseWithGarden", "balloon"] },
	adventure: { tone: "orange", illustrations: ["worldMap", "globeShowingEuropeAfrica", "gemStone"] },
	fantasy: { tone: "violet", illustrations: ["magicWand", "castle", "crown"] },
	mystery: { tone: "neutral", illustrations: ["magnifyingGlassTiltedLeft", "key", "puzzlePiece"] },
	science: { tone: "blue", illustrations: ["rocket", "telescope", "microscope"] },
	nature: { tone: "green", illustrations: ["deciduousTree", "seedling", "sun"] },
	history: { tone: "gold", illustrations: ["scroll", "camel", "hourglassNotDone"] },
	religion: { tone: "green", illustrations: ["mosque", "crescentMoon"] },
	poetry: { tone: "violet", illustrations: ["musicalNotes", "sparkles", "sun"] },
	arts: { tone: "red", illustrations: ["artistPalette", "crayon", "performingArts"] },
}
