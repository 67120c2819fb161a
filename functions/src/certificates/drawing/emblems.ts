import firstPlaceMedal from "@iconify-icons/fluent-emoji-flat/1st-place-medal"
import artistPalette from "@iconify-icons/fluent-emoji-flat/artist-palette"
import books from "@iconify-icons/fluent-emoji-flat/books"
import bullseye from "@iconify-icons/fluent-emoji-flat/bullseye"
import chartIncreasing from "@iconify-icons/fluent-emoji-flat/chart-increasing"
import crescentMoon from "@iconify-icons/fluent-emoji-flat/crescent-moon"
import fire from "@iconify-icons/fluent-emoji-flat/fire"
import gemStone from "@iconify-icons/fluent-emoji-flat/gem-stone"
import glowingStar from "@iconify-icons/fluent-emoji-flat/glowing-star"
import graduationCap from "@iconify-icons/fluent-emoji-flat/graduation-cap"
import handshake from "@iconify-icons/fluent-emoji-flat/handshake"
import microscope from "@iconify-icons/fluent-emoji-flat/microscope"
import rocket from "@iconify-icons/fluent-emoji-flat/rocket"
import soccerBall from "@iconify-icons/fluent-emoji-flat/soccer-ball"
import sportsMedal from "@iconify-icons/fluent-emoji-flat/sports-medal"
import sun from "@iconify-icons/fluent-emoji-flat/sun"
import trophy from "@iconify-icons/fluent-emoji-flat/trophy"
import type { Emblem } from "@najma/domain"
import { type Image, loadImage } from "@napi-rs/canvas"

const EMBLEM_ICONS: Record<Emblem, { body: string }> = {
	artistPalette,
	books,
	bullseye,
	chartIncreasing,
	crescentMoon,
	fire,
	firstPlaceMedal,
	glowingStar,
	graduationCap,
	handshake,
	microscope,
	gemStone,
	rocket,
	soccerBall,
	sportsMedal,
	sun,
	trophy,
}

// About 480 dots per inch at the size that the seal prints it.
const EMBLEM_PIXELS = 320

// Each image holds 400 KB of native memory, which the garbage collector is slow to reclaim.
const imagesByEmblem = new Map<Emblem, Promise<Image>>()

function rasterizeEmblem(emblem: Emblem): Promise<Image> {
	const attributes = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${EMBLEM_PIXELS}" height="${EMBLEM_PIXELS}"`
	return loadImage(Buffer.from(`<svg ${attributes}>${EMBLEM_ICONS[emblem].body}</svg>`))
}

export function loadEmblem(emblem: Emblem): Promise<Image> {
	const image = imagesByEmblem.get(emblem) ?? rasterizeEmblem(emblem)
	imagesByEmblem.set(emblem, image)
	return image
}
