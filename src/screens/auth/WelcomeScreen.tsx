import type { ReactElement } from "react"
import { Button } from "../../components/ui/Button"
import { Column } from "../../components/ui/Layout"
import { Logo } from "../../components/ui/Logo"
import { OrbitIllustration } from "../../components/ui/OrbitIllustration"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"
import { setLanguage } from "../../stores/locale"

export function WelcomeScreen(): ReactElement {
	const { t, language } = useLocale()
	const otherLanguage = language === "ar" ? "en" : "ar"
	return (
		<Screen
			title={t("common.appName")}
			headerActions={
				<Button
					label={t("common.languageName", { lng: otherLanguage })}
					icon="language"
					variant="surface"
					size="small"
					onPress={() => setLanguage(otherLanguage)}
				/>
			}
		>
			<Column align="center">
				<OrbitIllustration
					size={320}
					satellites={["trophy", "books", "automobile", "sandwich", "wrappedGift"]}
				>
					<Logo size={116} />
				</OrbitIllustration>
			</Column>
		</Screen>
	)
}
