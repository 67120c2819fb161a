import type { ReactElement } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { QueryView } from "../ui/QueryView"
import { Screen } from "../ui/Screen"
import { SkeletonBlock, SkeletonRows } from "../ui/Skeleton"

type Props<Data> = { title: string; result: LiveResult<Data>; children: (data: Data) => ReactElement }

/** Shows a titled loading or error screen until `children` can render the whole screen from the data. */
export function ScreenGate<Data>({ title, result, children }: Props<Data>): ReactElement {
	if (result.data !== undefined && !result.error) return children(result.data)
	return (
		<Screen title={title}>
			<QueryView
				result={result}
				skeleton={
					<>
						<SkeletonBlock height={160} />
						<SkeletonRows rowCount={2} />
					</>
				}
			>
				{() => null}
			</QueryView>
		</Screen>
	)
}
