import type { ReactElement, ReactNode } from "react"
import { ErrorBoundary, type ErrorFallbackProps } from "../components/ui/ErrorBoundary"
import { ErrorState } from "../components/ui/ErrorState"
import { Screen } from "../components/ui/Screen"

function ErrorScreen(props: ErrorFallbackProps): ReactElement {
	return (
		<Screen>
			<ErrorState {...props} />
		</Screen>
	)
}

/** Confines a render error to its screen, so that the tab bar and the back button keep working. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
	return <ErrorBoundary Fallback={ErrorScreen}>{children}</ErrorBoundary>
}
