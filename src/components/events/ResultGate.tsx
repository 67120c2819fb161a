import type { ReactElement, ReactNode } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { QueryView } from "../ui/QueryView"
import { Screen } from "../ui/Screen"
import { CardSkeletons } from "./CardSkeletons"

type Props<Data> = {
	/** The title of the screen that shows while `result` loads or fails. */
	title: string
	result: LiveResult<Data>
	/** Renders the whole screen. */
	children: (data: Data) => ReactElement
}

export function ResultGate<Data>({ title, result, children }: Props<Data>): ReactNode {
	if (!result.error && result.data !== undefined) return children(result.data)
	return (
		<Screen title={title}>
			<QueryView result={result} skeleton={<CardSkeletons height={180} />}>
				{children}
			</QueryView>
		</Screen>
	)
}
