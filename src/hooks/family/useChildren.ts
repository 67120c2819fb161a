import { type Child, childrenCollection, queryFamilyChildren } from "@najma/domain"
import { useSessionStore } from "../../stores/session"
import { useFamilyUser } from "../useCurrentUser"
import { type LiveResult, mapResult, useLiveDocument, useLiveQuery } from "../useLiveQuery"

/** Returns the children whom the user may see: the family's for an adult, only themselves for a child. */
export function useChildren(): LiveResult<Child[]> {
	const user = useFamilyUser()
	const isChild = user.role === "child"
	const familyChildren = useLiveQuery(isChild ? null : queryFamilyChildren(user.familyId))
	const ownChild = useLiveDocument(childrenCollection, isChild ? user.id : null)
	return isChild ? mapResult(ownChild, (child) => [child]) : familyChildren
}

/** Returns the child that is selected across the app; the data is null in a family with no children. */
export function useSelectedChild(): LiveResult<Child | null> {
	const selectedChildId = useSessionStore((state) => state.selectedChildId)
	return mapResult(
		useChildren(),
		(children) => children.find(({ id }) => id === selectedChildId) ?? children[0] ?? null,
	)
}
