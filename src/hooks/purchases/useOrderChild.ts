import { childrenCollection, type Student, studentsCollection } from "@najma/domain"
import { useCurrentUser } from "../useCurrentUser"
import { type LiveResult, useLiveDocument } from "../useLiveQuery"

/** Returns the child of an order from the collection that the current user may read. */
export function useOrderChild(childId: string): LiveResult<Pick<Student, "name" | "photoUrl" | "allergens">> {
	const isStaff = useCurrentUser().role === "staff"
	const student = useLiveDocument(studentsCollection, isStaff ? childId : null)
	const child = useLiveDocument(childrenCollection, isStaff ? null : childId)
	return isStaff ? student : child
}
