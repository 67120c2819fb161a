import {
	type Child,
	eventRegistrationsCollection,
	isSlotClosed,
	type MemberRemoval,
	queryChildRegistrations,
	queryScheduledTeacherClasses,
	virtualClassesCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import type { Transaction } from "../core/transaction"
import { markClassCancelled } from "./cancelVirtualClass"
import { deleteRegistration } from "./registrations"

async function releaseSeats(transaction: Transaction, child: Child): Promise<void> {
	const registrations = await transaction.list(queryChildRegistrations(child.id))
	await Promise.all(registrations.map((registration) => deleteRegistration(transaction, registration)))
}

/** A teacher who has left still hosts their meeting links, so no child may be sent to one. */
async function cancelTeacherClasses({ database }: ServerContext, { member }: MemberRemoval): Promise<void> {
	if (member.schoolId === null) return
	for await (const page of database.listPages(queryScheduledTeacherClasses(member.schoolId, member.id))) {
		for (const { id: classId } of page) {
			await database.runTransaction(async (transaction) => {
				const virtualClass = await transaction.get(virtualClassesCollection, classId)
				if (!isSlotClosed(virtualClass, transaction.now)) await markClassCancelled(transaction, virtualClass)
			})
		}
	}
}

export const eventsLifecycle: LifecycleHooks = {
	onChildLeaveSchool: releaseSeats,
	onChildUpdate: ({ database }, { id, name, photoUrl, grade }) =>
		database.updateWhere(eventRegistrationsCollection, "childId", id, { name, photoUrl, grade }),
	async onChildDelete({ database }, child) {
		await database.runTransaction((transaction) => releaseSeats(transaction, child))
		await database.deleteWhere(eventRegistrationsCollection, "childId", child.id)
	},
	onUserUpdate: ({ database }, { id, name }) =>
		database.updateWhere(virtualClassesCollection, "teacherId", id, { teacherName: name }),
	onMemberRemove: cancelTeacherClasses,
	onUserDelete: ({ database }, { id }) =>
		database.updateWhere(virtualClassesCollection, "teacherId", id, { teacherName: null }),
}
