import * as z from "zod"
import type { User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { HOUR_MS } from "../common/dates"
import { getFirstName, matchesSearchText } from "../common/text"
import type { Child } from "../family/child"
import type { Translate } from "../locales/translator"

export const PICKUP_TTL_MS = 3 * HOUR_MS

/** The statuses of a pickup that is not cancelled, in the only order in which they can occur. */
export const PICKUP_STEPS = ["started", "nearby", "arrived", "handed_over"] as const
const pickupStatusSchema = z.enum([...PICKUP_STEPS, "cancelled"])
export type PickupStatus = z.infer<typeof pickupStatusSchema>

const cancelReasonSchema = z.enum(["family", "expired", "pickerRemoved", "childLeft"])
export type PickupCancelReason = z.infer<typeof cancelReasonSchema>

const pickupChildSchema = z.object({
	id: z.string(),
	name: z.string(),
	photoUrl: z.string().nullable(),
	grade: z.string(),
})
export type PickupChild = z.infer<typeof pickupChildSchema>

/** Officers read groups, so the handover code and the position are documents of their own, with the group's id. */
const pickupGroupSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	schoolId: z.string(),
	childIds: z.array(z.string()),
	children: z.array(pickupChildSchema),
	pickerId: z.string(),
	/** Null after the picker's account is deleted. */
	picker: z.object({ name: z.string(), photoUrl: z.string().nullable() }).nullable(),
	/** The picker's role when the group started; a removed guardian later owns a family of their own. */
	isPickerOwner: z.boolean(),
	status: pickupStatusSchema,
	/** True until the group is handed over or cancelled. */
	isActive: z.boolean(),
	isCodeLocked: z.boolean(),
	cancelReason: cancelReasonSchema.nullable(),
	officerId: z.string().nullable(),
	officerName: z.string().nullable(),
	startedAt: z.string(),
	expiresAt: z.string(),
	/** The time of the last change of `status`. */
	updatedAt: z.string(),
})
export type PickupGroup = z.infer<typeof pickupGroupSchema>
export const pickupGroupsCollection = defineCollection("pickupGroups", pickupGroupSchema)

export function buildPicker({ name, photoUrl }: User): PickupGroup["picker"] {
	return { name, photoUrl }
}

/** Returns the two fields that list a group's children, with only what an officer may read. */
export function buildPickupMembers(children: PickupChild[]): Pick<PickupGroup, "childIds" | "children"> {
	return {
		childIds: children.map(({ id }) => id),
		children: children.map(({ id, name, photoUrl, grade }) => ({ id, name, photoUrl, grade })),
	}
}

/** False from `expiresAt` on, even before the scheduled job cancels the group. */
export function isPickupOpen(group: PickupGroup, now: Date): boolean {
	return group.isActive && now.toISOString() < group.expiresAt
}

export function isPickupStatusAfter(status: PickupStatus, otherStatus: PickupStatus): boolean {
	const { options } = pickupStatusSchema
	return options.indexOf(status) > options.indexOf(otherStatus)
}

/** True for the picker and the family's owner, who can read the code, add siblings and cancel. */
export function canManagePickup(user: User, group: PickupGroup): boolean {
	return user.id === group.pickerId || user.role === "parent"
}

/** Returns the confirmed children who are in none of `openGroups`. */
export function selectCollectableChildren(children: Child[], openGroups: PickupGroup[]): Child[] {
	const groupedChildIds = openGroups.flatMap(({ childIds }) => childIds)
	return children.filter(
		(child) => child.enrollmentStatus === "confirmed" && !groupedChildIds.includes(child.id),
	)
}

export function matchesPickupSearch({ picker, children }: PickupGroup, searchText: string): boolean {
	const words = [picker?.name, ...children.flatMap(({ name, grade }) => [name, grade])]
	return matchesSearchText(words.join(" "), searchText)
}

/** "Layla, Omar" */
export function formatFirstNames(people: { name: string }[], t: Translate): string {
	return people.map(({ name }) => getFirstName(name)).join(t("common.listSeparator"))
}

/** Returns the picker, or an anonymous one after their account is deleted. */
export function getPicker({ picker }: PickupGroup, t: Translate): NonNullable<PickupGroup["picker"]> {
	return picker ?? { name: t("dismissal.formerGuardian"), photoUrl: null }
}
