import type { Language } from "../common/text"
import type { School, Term } from "./school"

/** Returns the terms that have started, oldest first, or the first term while none has. */
export function getStartedTerms({ terms }: School, today: string): Term[] {
	const startedTerms = terms.filter(({ startDate }) => startDate <= today)
	return startedTerms.length > 0 ? startedTerms : terms.slice(0, 1)
}

/** Returns the latest term that has started, so a holiday belongs to the term before it. */
export function getCurrentTerm(school: School, today: string): Term {
	const term = getStartedTerms(school, today).at(-1)
	if (!term) throw new Error(`schoolId=${school.id} has no term`)
	return term
}

/** Returns the term's name, with its year when another term has the same name. */
export function getTermLabel({ terms }: School, term: Term, language: Language): string {
	const name = term.name[language]
	const isAmbiguous = terms.some((other) => other.id !== term.id && other.name[language] === name)
	return isAmbiguous ? `${name} ${term.startDate.slice(0, 4)}` : name
}
