import { Image } from "expo-image"
import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { type AccountStorage, createAccountStorage } from "../../services/accountStorage"
import { loadQueryCache } from "../../services/queryCache"
import type { Services } from "../../services/services"
import { loadOutbox } from "../../stores/outbox"
import { useSessionStore } from "../../stores/session"
import type { Account } from "../useAccount"
import { useServices } from "../useServices"

/** Removes everything that an account left on this phone. One failing step does not stop the others. */
async function clearDeviceData(storage: AccountStorage, services: Services): Promise<void> {
	const steps = [
		() => storage.deleteAllValues(),
		() => Image.clearDiskCache(),
		() => Image.clearMemoryCache(),
		() => services.downloadStore.deleteAllDownloads(),
		() => services.photoPicker.deletePhotosExcept?.([]),
	]
	await Promise.allSettled(steps.map(async (runStep) => runStep()))
}

/** Loads what `userId` keeps on this phone, and clears it when that user's session ends. */
export function useLoadedAccount(userId: string): Account | null {
	const services = useServices()
	const [account, setAccount] = useState<Account | null>(null)

	useEffect(() => {
		const storage = createAccountStorage(userId)
		void Promise.all([loadQueryCache(storage), loadOutbox(storage, services.clock.getNow)]).then(
			([queryCache, outbox]) => setAccount({ storage, queryCache, outbox }),
		)
		return () => {
			const hasSessionEnded = useSessionStore.getState().userId !== userId
			if (hasSessionEnded) void clearDeviceData(storage, services)
		}
	}, [userId, services])

	useEffect(() => {
		if (!account) return
		const subscription = AppState.addEventListener("change", account.queryCache.flushChanges)
		return () => {
			subscription.remove()
			void account.queryCache.flushChanges()
		}
	}, [account])

	// At launch no form is open, so only the outbox can still need a picked photo.
	useEffect(() => {
		if (!account) return
		const queuedPhotos = account.outbox.store.getState().items.flatMap(({ upload }) => upload ?? [])
		services.photoPicker.deletePhotosExcept?.(queuedPhotos).catch(console.warn)
	}, [account, services])

	return account
}
