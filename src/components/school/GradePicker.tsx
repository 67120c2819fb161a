import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Chip, ScrollRow } from "../ui/Chip"

type Props = { grades: string[]; selectedGrade: string | null; onSelect: (grade: string) => void }

/** Chips that choose one grade. It renders nothing when there is only one. */
export function GradePicker({ grades, selectedGrade, onSelect }: Props): ReactElement | null {
	const { t } = useLocale()
	if (grades.length < 2) return null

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
