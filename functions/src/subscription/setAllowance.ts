import {
	allowancesCollection,
	AppError,
	familiesCollection,
	getNextAllowanceInstant,
	type HandlerInput,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { isFamilyEntitled } from "./entitlement"

/** Creates or changes a child's allowance. A payment that is already due stays due, at the new amount. */
export function setAllowance(
	{ childId, amountMinor, schedule }: HandlerInput<"setAllowance">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const [child, family, existingAllowance] = await Promise.all([
			getFamilyChild(transaction, caller, childId),
			transaction.get(familiesCollection, caller.familyId),
			transaction.find(allowancesCollection, childId),
		])
		if (!(await isFamilyEntitled(transaction, family))) {
			throw new AppError("plus-required", `familyId=${family.id} has no active subscription`)
		}

		if (existingAllowance && new Date(existingAllowance.nextPaymentAt) <= transaction.now) {
			transaction.update(allowancesCollection, childId, { amountMinor, schedule })
			return
		}
		transaction.set(allowancesCollection, {
			id: childId,
			familyId: family.id,
			amountMinor,
			schedule,
			nextPaymentAt: getNextAllowanceInstant(schedule, transaction.now, child.timeZone),
			nextReminderAt: null,
		})
	})
}
