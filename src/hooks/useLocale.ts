import { type Direction, getLanguageDirection, type Language, type Translate } from "@najma/domain"
import { useTranslation } from "react-i18next"
import { useLocaleStore } from "../stores/locale"

export function useLanguage(): Language {
	return useLocaleStore((state) => state.language)
}

export function useLocale(): { t: Translate; language: Language; direction: Direction } {
	const { t } = useTranslation()
	const language = useLanguage()
	return { t, language, direction: getLanguageDirection(language) }
}
