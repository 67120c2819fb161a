import { LEGAL_ENDPOINT, type LegalDocumentName } from "@najma/domain"
import * as WebBrowser from "expo-web-browser"
import { theme } from "../../helpers/theme"
import { useLanguage } from "../useLocale"
import { useServices } from "../useServices"

/** Returns a function that opens the terms or the privacy policy in the in-app browser. */
export function useOpenLegalDocument(): (documentName: LegalDocumentName) => Promise<void> {
	const { backend } = useServices()
	const language = useLanguage()

	return async (documentName) => {
		const url = `${backend.getEndpointUrl(LEGAL_ENDPOINT)}?document=${documentName}&language=${language}`
		await WebBrowser.openBrowserAsync(url, {
			toolbarColor: theme.colors.background,
			controlsColor: theme.colors.primary,
		})
	}
}
