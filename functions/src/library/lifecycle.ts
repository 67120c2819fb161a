import { loansCollection, queryChildReturnedLoans } from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"

export const libraryLifecycle: LifecycleHooks = {
	// An open loan holds no name, and stays so that the librarian can still take the copy back.
	async onChildDelete({ database }, child) {
		for await (const page of database.listPages(queryChildReturnedLoans(child.familyId, child.id))) {
			await database.runTransaction((transaction) =>
				page.forEach(({ id }) => transaction.delete(loansCollection, id)),
			)
		}
	},
}
