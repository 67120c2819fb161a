import {
	encodeHandoverQr,
	handoverCodesCollection,
	pickupGroupsCollection,
	schoolsCollection,
} from "@najma/domain"
import { onCall } from "firebase-functions/https"
import type { ServerContext } from "../../functions/src/core/context"
import type { LatestPickup } from "../fakes/dismissal/latestPickup"

/** Lets the simulated scan see what a camera would: staff cannot read a handover code. Never deployed. */
export function createPickupCallables({ database }: ServerContext): Record<string, unknown> {
	return {
		findLatestPickup: onCall(async (): Promise<LatestPickup | null> => {
			const [group] = await database.list({
				collection: pickupGroupsCollection,
				where: [["isActive", "==", true]],
				orderBy: [["startedAt", "desc"]],
				limit: 1,
			})
			if (!group) return null
			const { handoverCode } = await database.get(handoverCodesCollection, group.id)
			const { location } = await database.get(schoolsCollection, group.schoolId)
			return { qrText: encodeHandoverQr({ groupId: group.id, handoverCode }), schoolLocation: location }
		}),
	}
}
