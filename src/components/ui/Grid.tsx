import { Children, type ReactElement, type ReactNode } from "react"
import type { Spacing } from "../../helpers/theme"
import { Column, Row } from "./Layout"

type Props = { columnCount: number; gap?: Spacing; children: ReactNode }

/** Lays children out in equal columns. The cells of a row have the same height. */
export function Grid({ columnCount, gap = "md", children }: Props): ReactElement {
	const cells = Children.toArray(children)
	return (
		<Column gap={gap}>
			{Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
				<Row key={rowIndex} gap={gap} align="stretch">
					{Array.from({ length: columnCount }, (_, columnIndex) => (
						<Column key={columnIndex} fill>
							{cells[rowIndex * columnCount + columnIndex]}
						</Column>
					))}
				</Row>
			))}
		</Column>
	)
}
