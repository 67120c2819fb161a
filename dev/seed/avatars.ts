import * as avataaars from "@dicebear/avataaars"
import { createAvatar } from "@dicebear/core"
import { createCanvas, loadImage } from "@napi-rs/canvas"

const AVATAR_PIXELS = 192

export type AvatarStyle = {
	top: NonNullable<avataaars.Options["top"]>[number]
	backgroundColor: string
	hasBeard?: boolean
}

/** Draws a sample portrait as a PNG. The artwork is Avataaars, by Pablo Stanley. */
export async function drawAvatar(
	seed: string,
	{ top, backgroundColor, hasBeard = false }: AvatarStyle,
): Promise<Buffer> {
	const svg = createAvatar(avataaars, {
		seed,
		size: AVATAR_PIXELS,
		scale: 110,
		top: [top],
		backgroundColor: [backgroundColor],
		eyes: ["default", "happy"],
		eyebrows: ["defaultNatural"],
		mouth: ["smile"],
		skinColor: ["edb98a", "d08b5b"],
		hairColor: ["2c1b18", "4a312c"],
		hatColor: ["25557c"],
		clothing: ["shirtCrewNeck", "hoodie", "collarAndSweater"],
		clothesColor: ["ff488e", "5199e4", "25557c", "ff5c5c"],
		accessoriesProbability: 0,
		facialHair: ["beardLight"],
		facialHairColor: ["2c1b18"],
		facialHairProbability: hasBeard ? 100 : 0,
	}).toString()
	const canvas = createCanvas(AVATAR_PIXELS, AVATAR_PIXELS)
	canvas.getContext("2d").drawImage(await loadImage(Buffer.from(svg)), 0, 0)
	return canvas.encode("png")
}
