import type { Child } from "@najma/domain"
import type { ReactElement } from "react"
import { useChild } from "../../hooks/family/useChild"
import { QueryView } from "../ui/QueryView"
import { Screen } from "../ui/Screen"

type Props = {
	childId: string
	/** Renders the whole screen. */
	children: (child: Child) => ReactElement
}

/** The root of a screen about the child that its route names. It covers loading, failure and a removed child. */
export function ChildGate({ childId, children }: Props): ReactElement {
	const result = useChild(childId)
	if (result.data) return children(result.data)
	return (
		<Screen>
			<QueryView result={result}>{() => null}</QueryView>
		</Screen>
	)
}
