import { Image } from "expo-image"
import { useEffect, useState } from "react"
import { AppState } from "react-native"
import { clearAccountStorage, createAccountStorage } from "../../services/accountStorage"
import { loadQueryCache } from "../../services/queryCache"
import type { Services } from "../../services/services"
import { loadOutbox } from "../../stores/outbox"
import { useSessionStore } from "../../stores/session"
import type { Account } from "../useAccount"
import { useServices } from "../useServices"

/** Removes everything that an account left on this phone. One failing step does not stop the others. */
async function clearDeviceData({ downloadStore, pushGateway }: Services): Promise<void> {
	await Promise.allSettled([
		clearAccountStorage(),
		Image.clearDiskCache(),
		Image.clearMemoryCache(),
		pushGateway.unregister(),
	])
	downloadStore.deleteAllDownloads()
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
	}, [userId, services])

	useEffect(() => {
		const subscription = AppState.addEventListener("change", () => account?.queryCache.flushChanges())
		return () => {
			subscription.remove()
			const hasSessionEnded = useSessionStore.getState().userId !== userId
			void Promise.resolve(account?.queryCache.flushChanges()).finally(
				() => hasSessionEnded && clearDeviceData(services),
			)
		}
	}, [account, userId, services])

	return account
}
