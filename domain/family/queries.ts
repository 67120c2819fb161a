import { type User, usersCollection } from "../auth/user"
import type { Query } from "../common/collections"
import { type Child, childrenCollection, MAX_CHILDREN_PER_FAMILY } from "./child"
import { type Invitation, invitationsCollection, MAX_GUARDIANS_PER_FAMILY } from "./invitation"

export function queryFamilyChildren(familyId: string): Query<Child> {
	return {
		collection: childrenCollection,
		where: [["familyId", "==", familyId]],
		orderBy: [["createdAt", "asc"]],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}

export function queryFamilyGuardians(familyId: string): Query<User> {
	return {
		collection: usersCollection,
		where: [
			["familyId", "==", familyId],
			["role", "==", "guardian"],
		],
		limit: MAX_GUARDIANS_PER_FAMILY,
	}
}

export function queryFamilyInvitations(familyId: string): Query<Invitation> {
	return {
		collection: invitationsCollection,
		where: [["familyId", "==", familyId]],
		limit: MAX_GUARDIANS_PER_FAMILY,
	}
}

export function queryInvitationByCode(email: string, code: string): Query<Invitation> {
	return {
		collection: invitationsCollection,
		where: [
			["email", "==", email],
			["code", "==", code],
		],
		limit: 1,
	}
}
