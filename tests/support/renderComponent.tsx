import "intl-pluralrules"
import type { Language } from "@najma/domain"
import { NavigationContainer } from "@react-navigation/native"
import { render } from "@testing-library/react-native"
import type { ReactElement, ReactNode } from "react"
import { UiProvider } from "../../src/components/ui/UiProvider"
import { setLanguage } from "../../src/stores/locale"

function Providers({ children }: { children: ReactNode }) {
	return (
		<NavigationContainer>
			<UiProvider>{children}</UiProvider>
		</NavigationContainer>
	)
}

/** Renders a component with the real theme and translations, and no server. */
export function renderComponent(element: ReactElement, language: Language = "en") {
	setLanguage(language)
	return render(element, { wrapper: Providers })
}
