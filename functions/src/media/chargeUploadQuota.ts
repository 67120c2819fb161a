import { AppError, DAY_MS, hasAccess, uploadCountersCollection } from "@najma/domain"
import type { UserContext } from "../core/context"

const BYTES_PER_MEGABYTE = 1024 * 1024
const DEFAULT_QUOTA_MEGABYTES = 50
/** A 5 MB certificate for each of a grade's 60 students takes 300. */
const ISSUER_QUOTA_MEGABYTES = 500

/** Adds `byteCount` to the caller's total for a 24-hour window. Throws "upload-quota-exceeded". */
export function chargeUploadQuota({ caller, database }: UserContext, byteCount: number): Promise<void> {
	const limitMegabytes = hasAccess(caller, ["teacher", "admin"])
		? ISSUER_QUOTA_MEGABYTES
		: DEFAULT_QUOTA_MEGABYTES

	return database.runTransaction(async (transaction) => {
		const { now } = transaction
		const storedCounter = await transaction.find(uploadCountersCollection, caller.id)
		const counter =
			storedCounter && storedCounter.expiresAt > now.toISOString()
				? storedCounter
				: { id: caller.id, byteCount: 0, expiresAt: new Date(now.getTime() + DAY_MS).toISOString() }

		const totalByteCount = counter.byteCount + byteCount
		if (totalByteCount > limitMegabytes * BYTES_PER_MEGABYTE) {
			throw new AppError(
				"upload-quota-exceeded",
				`userId=${caller.id}: totalByteCount=${totalByteCount} exceeds limitMegabytes=${limitMegabytes}`,
				{ limitMegabytes },
			)
		}
		transaction.set(uploadCountersCollection, { ...counter, byteCount: totalByteCount })
	})
}
