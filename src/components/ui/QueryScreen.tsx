import type { ReactNode } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { QueryView } from "./QueryView"
import { Screen } from "./Screen"

type Props<Data> = {
	/** The title of the screen that shows until `result` has data. */
	title: string
	result: LiveResult<Data>
	skeleton?: ReactNode
	/** Renders the whole screen. */
	children: (data: Data) => ReactNode
}

/** The root of a screen whose header, footer or form needs loaded data. It covers loading and failure. */
export function QueryScreen<Data>({ title, result, skeleton, children }: Props<Data>): ReactNode {
	if (!result.error && result.data !== undefined) return children(result.data)
	return (
		<Screen title={title}>
			<QueryView result={result} skeleton={skeleton}>
				{children}
			</QueryView>
		</Screen>
	)
}
