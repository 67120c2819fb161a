import { AppError, type ParentWalletScope, queryFamilyChildren } from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"

/** Returns the family's wallet at a school that one of its children has joined or asked to join. */
export async function getWalletScope(
	reader: DocumentReader,
	familyId: string,
	schoolId: string,
): Promise<ParentWalletScope> {
	const children = await reader.list(queryFamilyChildren(familyId))
	const child = children.find((candidate) => candidate.schoolId === schoolId)
	if (!child) throw new AppError("not-found", `familyId=${familyId} has no child at schoolId=${schoolId}`)
	return { familyId, schoolId, currency: child.currency }
}
