// Another family's or school's document gives "not-found", as a missing one does, so that ids cannot be probed.
import {
	AppError,
	canManageGrade,
	type Child,
	childrenCollection,
	type Collection,
	type FamilyUser,
	type StaffUser,
	type StoredDocument,
} from "@najma/domain"
import type { DocumentReader } from "./documentReader"

/** Returns a document of the caller's family. A child gets only a document that names no other child. */
export async function getFamilyDocument<
	T extends StoredDocument & { familyId: string; childId?: string | null },
>(reader: DocumentReader, caller: FamilyUser, collection: Collection<T>, id: string): Promise<T> {
	const document = await reader.find(collection, id)
	const isAboutSibling = caller.role === "child" && (document?.childId ?? caller.id) !== caller.id
	if (document?.familyId !== caller.familyId || isAboutSibling) {
		throw new AppError("not-found", `${collection.name}/${id} is not visible to userId=${caller.id}`)
	}
	return document
}

/** Returns a child of the caller's family. A child gets only themselves. */
export async function getFamilyChild(
	reader: DocumentReader,
	caller: FamilyUser,
	childId: string,
): Promise<Child> {
	if (caller.role === "child" && childId !== caller.id) {
		throw new AppError("not-found", `children/${childId} is not visible to userId=${caller.id}`)
	}
	return getFamilyDocument(reader, caller, childrenCollection, childId)
}

/** Returns a document of the caller's school. */
export async function getSchoolDocument<T extends StoredDocument & { schoolId: string | null }>(
	reader: DocumentReader,
	caller: StaffUser,
	collection: Collection<T>,
	id: string,
): Promise<T> {
	const document = await reader.find(collection, id)
	if (document?.schoolId !== caller.schoolId) {
		throw new AppError("not-found", `${collection.name}/${id} is not in schoolId=${caller.schoolId}`)
	}
	return document
}

export function requireGradeAccess(caller: StaffUser, grade: string): void {
	if (!canManageGrade(caller, grade)) {
		throw new AppError("permission-denied", `userId=${caller.id} does not manage grade=${grade}`)
	}
}

export function requireConfirmedEnrollment(child: Child): void {
	if (child.enrollmentStatus !== "confirmed") {
		throw new AppError(
			"enrollment-not-confirmed",
			`childId=${child.id}: expected enrollmentStatus "confirmed", got "${child.enrollmentStatus}"`,
			{ name: child.name },
		)
	}
}
