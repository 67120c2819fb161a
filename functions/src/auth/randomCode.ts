import { randomInt } from "node:crypto"

const ALPHABETS = {
	numeric: "0123456789",
	// Excludes 0, O, 1, I and L, which readers confuse.
	alphanumeric: "23456789ABCDEFGHJKMNPQRSTUVWXYZ",
}

type Alphabet = keyof typeof ALPHABETS

export function createRandomCode(length: number, alphabet: Alphabet): string {
	const characters = ALPHABETS[alphabet]
	return Array.from({ length }, () => characters.charAt(randomInt(characters.length))).join("")
}

export async function createUniqueCode(
	length: number,
	alphabet: Alphabet,
	isInUse: (code: string) => Promise<boolean>,
): Promise<string> {
	let code = createRandomCode(length, alphabet)
	while (await isInUse(code)) code = createRandomCode(length, alphabet)
	return code
}
