import type { ReactElement } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { QueryView } from "../ui/QueryView"
import { Screen } from "../ui/Screen"

type Props<Data> = {
	title: string
	result: LiveResult<Data>
	/** Renders the whole screen. */
	children: (data: Data) => ReactElement
}

/** Shows a loading or failed screen until `result` has data. */
export function ScreenGate<Data>({ title, result, children }: Props<Data>): ReactElement {
	if (result.data !== undefined && !result.error) return children(result.data)
	return (
		<Screen title={title}>
			<QueryView result={result}>{() => null}</QueryView>
		</Screen>
	)
}
