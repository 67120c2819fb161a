import { pickupGroupsCollection, queryExpiredPickups } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { cancelGroup } from "./pickupRecords"

export function expirePickups({ database, clock }: ServerContext): Promise<void> {
	return database.processEach(queryExpiredPickups(clock.getNow().toISOString()), ({ id }) =>
		database.runTransaction(async (transaction) => {
			const group = await transaction.get(pickupGroupsCollection, id)
			if (group.isActive) await cancelGroup(transaction, group, "expired")
		}),
	)
}
