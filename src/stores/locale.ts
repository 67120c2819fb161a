import { type Language, languageSchema, translator } from "@najma/domain"
import { getLocales } from "expo-localization"
import * as z from "zod"
import { createPersistedStore } from "./createPersistedStore"

const deviceLanguage: Language = getLocales()[0]?.languageCode === "ar" ? "ar" : "en"

export const useLocaleStore = createPersistedStore("locale", z.object({ language: languageSchema }), {
	language: deviceLanguage,
})

export function setLanguage(language: Language): void {
	void translator.changeLanguage(language)
	useLocaleStore.setState({ language })
}

export async function restoreLanguage(): Promise<void> {
	await useLocaleStore.persist.rehydrate()
	await translator.changeLanguage(useLocaleStore.getState().language)
}
