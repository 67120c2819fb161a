import type { Goal } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"

/** The bar towards a goal, on a dark background. */
export function NextGoalProgress({ goal, starBalance }: { goal: Goal; starBalance: number }): ReactElement {
	const { t } = useLocale()
	return (
		<Column gap="sm">
			<Row>
				<Column fill>
					<AppText size="small" color="textInverse" numberOfLines={1}>
						{goal.title}
					</AppText>
				</Column>
				<AppText size="small" color="textInverseSecondary">
					{t("tasks.child.toGo", { starCount: Math.max(goal.targetStars - starBalance, 0) })}
				</AppText>
			</Row>
			<ProgressBar value={starBalance} max={goal.targetStars} accessibilityLabel={goal.title} isOnInverse />
		</Column>
	)
}
