import type { Query } from "../common/collections"
import { type Child, childrenCollection, MAX_CHILDREN_PER_FAMILY } from "./child"

export function queryFamilyChildren(familyId: string): Query<Child> {
	return {
		collection: childrenCollection,
		where: [["familyId", "==", familyId]],
		orderBy: [["createdAt", "asc"]],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}
