import {
	type ChildScope,
	familiesCollection,
	getAdultIds,
	queryGradeTeachers,
	queryStaffWithPermission,
} from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"

/** Loads families into the transaction, so that `notifyFamilyAdults` needs no read of its own. */
export async function prefetchFamilies(transaction: Transaction, familyIds: string[]): Promise<void> {
	await Promise.all(familyIds.map((id) => transaction.find(familiesCollection, id)))
}

/** Notifies the owner and guardians of a child or student. */
export async function notifyFamilyAdults(
	transaction: Transaction,
	child: { id: string; familyId: string },
	content: NotificationContent,
): Promise<void> {
	const family = await transaction.get(familiesCollection, child.familyId)
	notifyUsers(transaction, getAdultIds(family), { ...content, childId: child.id })
}

/** Groups `children` by family, each group with that family's adults. A deleted family is omitted. */
export async function listFamilyRecipients(
	reader: DocumentReader,
	children: ChildScope[],
): Promise<{ adultIds: string[]; childIds: string[] }[]> {
	const familyIds = [...new Set(children.map(({ familyId }) => familyId))]
	const families = await Promise.all(familyIds.map((id) => reader.find(familiesCollection, id)))
	return families
		.filter((family) => family !== null)
		.map((family) => ({
			adultIds: getAdultIds(family),
			childIds: children.filter(({ familyId }) => familyId === family.id).map(({ childId }) => childId),
		}))
}

export async function listGradeStaffIds(
	reader: DocumentReader,
	{ schoolId, grade }: Pick<ChildScope, "schoolId" | "grade">,
): Promise<{ teacherIds: string[]; adminIds: string[] }> {
	const [teachers, admins] = await Promise.all([
		reader.list(queryGradeTeachers(schoolId, grade)),
		reader.list(queryStaffWithPermission(schoolId, "admin")),
	])
	return { teacherIds: teachers.map(({ id }) => id), adminIds: admins.map(({ id }) => id) }
}
