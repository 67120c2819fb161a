import {
	type Child,
	childrenCollection,
	familiesCollection,
	getAdultIds,
	usersCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"

function getEnrolledSchoolIds(children: Child[]): string[] {
	const confirmedChildren = children.filter(({ enrollmentStatus }) => enrollmentStatus === "confirmed")
	return [...new Set(confirmedChildren.map(({ schoolId }) => schoolId))]
}

/** Recomputes `enrolledSchoolIds` for a child and the family's adults. Call it after writing `enrollmentStatus`. */
export async function syncEnrolledSchoolIds(transaction: Transaction, childId: string): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	const family = await transaction.get(familiesCollection, child.familyId)
	const children = await Promise.all(family.childIds.map((id) => transaction.get(childrenCollection, id)))

	transaction.update(usersCollection, childId, { enrolledSchoolIds: getEnrolledSchoolIds([child]) })
	for (const adultId of getAdultIds(family)) {
		transaction.update(usersCollection, adultId, { enrolledSchoolIds: getEnrolledSchoolIds(children) })
	}
}
