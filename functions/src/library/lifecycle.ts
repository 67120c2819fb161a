import { queryChildReturnedLoans } from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"

export const libraryLifecycle: LifecycleHooks = {
	// An open loan holds no name, and stays so that the librarian can still take the copy back.
	onChildDelete: ({ database }, child) =>
		database.deleteMatches(queryChildReturnedLoans(child.familyId, child.id)),
}
