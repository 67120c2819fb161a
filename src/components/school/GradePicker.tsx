import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Chip, ScrollRow } from "../ui/Chip"

type Props = { grades: string[]; selectedGrade: string | null; onSelect: (grade: string) => void }

export function GradeChips({ grades, selectedGrade, onSelect }: Props): ReactElement | null {
	const { t } = useLocale()
	return (
		<ScrollRow>
			{grades.map((grade) => (
				<Chip
					key={grade}
					role="radio"
					label={t("common.grade", { grade })}
					isSelected={grade === selectedGrade}
					onPress={() => onSelect(grade)}
				/>
			))}
		</ScrollRow>
	)
}

/** Chips that change the grade on screen. It draws nothing when there is only one. */
export function GradePicker(props: Props): ReactElement | null {
	return props.grades.length < 2 ? null : <GradeChips {...props} />
}
