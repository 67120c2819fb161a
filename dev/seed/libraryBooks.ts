import type { BookGenre } from "@najma/domain"

type SeedBook = [title: string, author: string, genre: BookGenre, copyCount: number, summary?: string]

/** Keyed by request id. */
export const SEED_BOOKS = {
	treasure: [
		"Treasure Island",
		"Robert Louis Stevenson",
		"adventure",
		1,
		"Jim Hawkins finds a map in an old sailor’s chest and sails after the gold, not knowing that the ship’s cook has plans of his own.",
	],
	garden: [
		"The Secret Garden",
		"Frances Hodgson Burnett",
		"stories",
		3,
		"Mary finds the key to a garden that has been locked for ten years, and brings it back to life with two new friends.",
	],
	alice: [
		"Alice in Wonderland",
		"Lewis Carroll",
		"fantasy",
		2,
		"Alice follows a white rabbit into a world where nothing keeps its size.",
	],
	kalila: ["كليلة ودمنة", "ابن المقفع", "stories", 2, "حكايات على ألسنة الحيوانات، في كل واحدة منها حكمة."],
	sindbad: [
		"السندباد البحري",
		"كامل كيلاني",
		"adventure",
		1,
		"سبع رحلات في البحر، وفي كل رحلة جزيرة أعجب من سابقتها.",
	],
	battuta: ["رحلة ابن بطوطة", "ابن بطوطة", "history", 1],
	shawqi: ["ديوان الأطفال", "أَحْمَد شوقي", "poetry", 2],
	prophets: ["قصص الأنبياء", "ابن كثير", "religion", 4],
	moon: ["From the Earth to the Moon", "Jules Verne", "science", 1],
	world: ["Around the World in 80 Days", "Jules Verne", "adventure", 2],
	holmes: ["Sherlock Holmes", "Arthur Conan Doyle", "mystery", 1],
	jungle: ["The Jungle Book", "Rudyard Kipling", "nature", 2],
	beauty: ["Black Beauty", "Anna Sewell", "nature", 1],
	oz: ["The Wizard of Oz", "L. Frank Baum", "fantasy", 1],
	heidi: ["Heidi", "Johanna Spyri", "stories", 1],
	drawing: ["Drawing Made Easy", "E. G. Lutz", "arts", 1],
	candle: ["The Chemical History of a Candle", "Michael Faraday", "science", 1],
	mankind: ["The Story of Mankind", "Hendrik van Loon", "history", 1],
} satisfies Record<string, SeedBook>
