import { createInstance, type i18n, type ParseKeys, type TFunction } from "i18next"
import type { Language, LocalizedText } from "../common/text"
import { ar } from "./ar"
import { en } from "./en"

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en }
	}
}

export type Translate = TFunction
export type TranslationKey = ParseKeys

function createTranslator(): i18n {
	const instance = createInstance()
	void instance.init({
		resources: { en: { translation: en }, ar: { translation: ar } },
		lng: "en",
		initAsync: false,
		// Translations go to native text views and canvases, which do not interpret HTML.
		interpolation: { escapeValue: false },
	})
	return instance
}

export const translator = createTranslator()

export function getTranslate(language: Language): Translate {
	return translator.getFixedT(language)
}

/** Renders text in both languages, for a document that readers of either language share. */
export function localizeText(renderText: (t: Translate, language: Language) => string): LocalizedText {
	return { en: renderText(getTranslate("en"), "en"), ar: renderText(getTranslate("ar"), "ar") }
}
