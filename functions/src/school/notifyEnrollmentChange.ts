import { childrenCollection, getFirstName, schoolsCollection } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyFamilyAdults } from "./recipients"

type EnrollmentChange = "confirmed" | "declined" | "moved" | "withdrawn"

/** Notifies the family's adults of `change`. A non-empty `note` replaces the standard body. */
export async function notifyEnrollmentChange(
	transaction: Transaction,
	childId: string,
	change: EnrollmentChange,
	note = "",
): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	const school = await transaction.get(schoolsCollection, child.schoolId)
	await notifyFamilyAdults(transaction, child, {
		kind: "enrollmentChanged",
		renderText(t, language) {
			const parameters = { name: getFirstName(child.name), grade: child.grade, school: school.name[language] }
			return {
				title: t(`school.notifications.${change}Title`, parameters),
				body: note || t(`school.notifications.${change}Body`, parameters),
			}
		},
	})
}
