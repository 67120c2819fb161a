import type { TableBody } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { AutoDirectionText } from "../ui/AutoDirectionText"
import { Card } from "../ui/Card"
import { Column } from "../ui/Layout"
import { RowGroup } from "../ui/RowGroup"
import { ValueRow } from "../ui/ValueRow"

function FigureRows({ figures }: { figures: TableBody["totals"] }): ReactElement {
	const { language } = useLocale()
	return (
		<RowGroup>
			{figures.map(({ label, value }, index) => (
				<ValueRow key={index} label={label[language]} value={value[language]} />
			))}
		</RowGroup>
	)
}

/** A report's table as text, which a screen reader can step through and large type can enlarge. */
export function ReportFigures({ body }: { body: TableBody }): ReactElement {
	const { t } = useLocale()
	return (
		<>
			<FigureRows figures={body.rows} />
			<FigureRows figures={body.totals} />
			{body.comment !== "" && (
				<Card accessible>
					<Column gap="xs">
						<AppText bold size="small" color="blue">
							{t("certificates.report.comment")}
						</AppText>
						<AutoDirectionText text={body.comment} />
					</Column>
				</Card>
			)}
		</>
	)
}
