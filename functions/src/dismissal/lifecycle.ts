import {
	buildPicker,
	buildPickupMembers,
	type Child,
	type PickupChild,
	pickupGroupsCollection,
	queryActivePickups,
	queryChildPickups,
	type User,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import type { Transaction } from "../core/transaction"
import { cancelGroup } from "./pickupRecords"

async function removeFromActiveGroup(transaction: Transaction, child: Child): Promise<void> {
	const activeGroups = await transaction.list(queryActivePickups(child.familyId))
	const groupId = activeGroups.find(({ childIds }) => childIds.includes(child.id))?.id
	if (!groupId) return

	// Unlike `list`, `get` reflects a sibling's removal earlier in this transaction.
	const group = await transaction.get(pickupGroupsCollection, groupId)
	const siblings = group.children.filter(({ id }) => id !== child.id)
	if (siblings.length === 0) await cancelGroup(transaction, group, "childLeft")
	else transaction.update(pickupGroupsCollection, groupId, buildPickupMembers(siblings))
}

/** Replaces the child in every group that lists them, or removes them when `replacement` is null. */
async function replaceChild(
	{ database }: ServerContext,
	childId: string,
	replacement: PickupChild | null,
): Promise<void> {
	for await (const page of database.listPages(queryChildPickups(childId))) {
		await database.runTransaction(async (transaction) => {
			for (const group of await Promise.all(
				page.map(({ id }) => transaction.get(pickupGroupsCollection, id)),
			)) {
				const children = group.children.flatMap((member) =>
					member.id === childId ? (replacement ?? []) : member,
				)
				if (children.length === 0) transaction.delete(pickupGroupsCollection, group.id)
				else transaction.update(pickupGroupsCollection, group.id, buildPickupMembers(children))
			}
		})
	}
}

async function cancelPickerGroups(
	{ database }: ServerContext,
	{ id, familyId }: Pick<User, "id" | "familyId">,
): Promise<void> {
	if (familyId === null) return
	await database.runTransaction(async (transaction) => {
		for (const group of await transaction.list(queryActivePickups(familyId))) {
			if (group.pickerId === id) await cancelGroup(transaction, group, "pickerRemoved", id)
		}
	})
}

export const dismissalLifecycle: LifecycleHooks = {
	onChildLeaveSchool: removeFromActiveGroup,
	onChildUpdate: (context, child) => replaceChild(context, child.id, child),
	async onChildDelete(context, child) {
		await context.database.runTransaction((transaction) => removeFromActiveGroup(transaction, child))
		await replaceChild(context, child.id, null)
	},
	onUserUpdate: ({ database }, user) =>
		database.updateWhere(pickupGroupsCollection, "pickerId", user.id, { picker: buildPicker(user) }),
	onMemberRemove: (context, { member }) => cancelPickerGroups(context, member),
	async onUserDelete(context, user) {
		await cancelPickerGroups(context, user)
		await context.database.updateWhere(pickupGroupsCollection, "pickerId", user.id, { picker: null })
		await context.database.updateWhere(pickupGroupsCollection, "officerId", user.id, { officerName: null })
	},
}
