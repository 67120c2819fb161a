import {
	buildStudent,
	childrenCollection,
	enrollmentsCollection,
	getEnrollmentChild,
	getEnrollmentParent,
	studentsCollection,
} from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"

export const schoolLifecycle: LifecycleHooks = {
	onChildUpdate: ({ database }, { id }) =>
		database.runTransaction(async (transaction) => {
			// The child is read again, so that a withdrawal since the update is not undone.
			const [child, enrollment] = await Promise.all([
				transaction.get(childrenCollection, id),
				transaction.find(enrollmentsCollection, id),
			])
			if (child.enrollmentStatus === "confirmed") transaction.set(studentsCollection, buildStudent(child))
			if (enrollment) {
				transaction.update(enrollmentsCollection, id, {
					grade: child.grade,
					child: getEnrollmentChild(child),
				})
			}
		}),

	onUserUpdate: ({ database }, user) =>
		database.updateWhere(enrollmentsCollection, "parentId", user.id, { parent: getEnrollmentParent(user) }),

	onChildDelete: ({ database }, { id }) =>
		database.runTransaction((transaction) => {
			transaction.delete(studentsCollection, id)
			transaction.delete(enrollmentsCollection, id)
		}),
}
