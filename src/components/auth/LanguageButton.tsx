import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { setLanguage } from "../../stores/locale"
import { Button } from "../ui/Button"

/** Switches to the other language, which it names in that language. */
export function LanguageButton(): ReactElement {
	const { t, language } = useLocale()
	const otherLanguage = language === "ar" ? "en" : "ar"
	return (
		<Button
			label={t("common.languageName", { lng: otherLanguage })}
			icon="language"
			variant="surface"
			size="small"
			onPress={() => setLanguage(otherLanguage)}
		/>
	)
}
