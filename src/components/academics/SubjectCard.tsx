import { formatPercent, type SubjectAverage } from "@najma/domain"
import { memo, type ReactElement, type ReactNode } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"
import { getSubjectIllustration } from "./subjectIllustrations"

type Props = Pick<SubjectAverage, "subject" | "percent"> & {
	isExpanded: boolean
	onChangeExpandedId: (subjectId: string | null) => void
	children: ReactNode
}

export const SubjectCard = memo(function SubjectCard({
	subject,
	percent,
	isExpanded,
	onChangeExpandedId,
	children,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const name = subject.name[language]
	const percentText = percent === null ? t("academics.grades.noMarks") : formatPercent(percent)

	return (
		<Card>
			<Touchable
				aria-label={`${name}: ${percentText}`}
				aria-expanded={isExpanded}
				onPress={() => onChangeExpandedId(isExpanded ? null : subject.id)}
			>
				<Row>
					<IllustrationTile name={getSubjectIllustration(subject.id)} size={44} />
					<Column fill gap="xs">
						<Row justify="space-between">
							<AppText bold>{name}</AppText>
							{percent !== null && <AppText bold>{percentText}</AppText>}
						</Row>
						{percent === null ? (
							<AppText size="small" color="textSecondary">
								{percentText}
							</AppText>
						) : (
							<ProgressBar value={percent} max={100} color="chartBlue" accessibilityLabel={name} />
						)}
					</Column>
					<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="inputBorder" />
				</Row>
			</Touchable>
			{children}
		</Card>
	)
})
