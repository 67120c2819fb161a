// The test logins. They exist only in the emulators.
export const SEED_PASSWORD = "najma-dev-1"
export const SEED_SCHOOL_ID = "faisal_school"

export const SEED_ACCOUNTS = {
	parent: { id: "sara", name: "Sara Haddad", description: "parent" },
	guardian: { id: "karim", name: "Karim Haddad", description: "guardian" },
	layla: { id: "sara_layla", name: "Layla Haddad", description: "child" },
	omar: { id: "sara_omar", name: "Omar Haddad", description: "child" },
	noor: { id: "sara_noor", name: "Noor Haddad", description: "child" },
	newParent: { id: "dina", name: "Dina Farouk", description: "parent, no children" },
	pendingParent: { id: "lina", name: "Lina Barakat", description: "parent, not enrolled yet" },
	admin: { id: "faisal", name: "Faisal Al Otaibi", description: "administrator" },
	teacher: { id: "huda", name: "Huda Mansour", description: "teacher" },
	clerk: { id: "samir", name: "Samir Nassar", description: "clerk" },
	librarian: { id: "mona", name: "Mona Khalil", description: "librarian" },
	officer: { id: "khalid", name: "Khalid Al Harbi", description: "dismissal officer" },
	newStaff: { id: "yasser", name: "Yasser Hamdan", description: "staff, no school" },
	pendingStaff: { id: "reem", name: "Reem Al Qahtani", description: "staff, not approved yet" },
}

export type SeedAccountName = keyof typeof SEED_ACCOUNTS

export function getSeedEmail(userId: string): string {
	return `${userId}@najma.test`
}

export function describeTestLogins(): string {
	const adults = Object.values(SEED_ACCOUNTS).filter(({ description }) => description !== "child")
	return [
		`Test logins (password ${SEED_PASSWORD}):`,
		...adults.map(({ id, description }) => `  ${getSeedEmail(id).padEnd(20)}${description}`),
	].join("\n")
}
