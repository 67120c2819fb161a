import { familiesCollection, invitationsCollection } from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"

export const familyLifecycle: LifecycleHooks = {
	onUserUpdate: ({ database }, user) =>
		database.updateWhere(familiesCollection, "ownerId", user.id, { ownerName: user.name }),
	async onUserDelete({ database }, { email }) {
		if (email) await database.deleteWhere(invitationsCollection, "email", email)
	},
}
