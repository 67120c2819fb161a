import { getStartedTerms, getTermLabel, type School, type Term } from "@najma/domain"
import type { ReactElement } from "react"
import { useLanguage } from "../../hooks/useLocale"
import { Chip, ScrollRow } from "../ui/Chip"

type Props = { school: School; today: string; selectedTerm: Term; onSelect: (term: Term) => void }

/** Chips for the terms that have started, newest first. It renders nothing when there is only one. */
export function TermPicker({ school, today, selectedTerm, onSelect }: Props): ReactElement | null {
	const language = useLanguage()
	const terms = getStartedTerms(school, today).reverse()
	if (terms.length < 2) return null

	return (
		<ScrollRow>
			{terms.map((term) => (
				<Chip
					key={term.id}
					role="radio"
					label={getTermLabel(school, term, language)}
					isSelected={term.id === selectedTerm.id}
					onPress={() => onSelect(term)}
				/>
			))}
		</ScrollRow>
	)
}
