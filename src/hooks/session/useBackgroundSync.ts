import { type User, usersCollection } from "@najma/domain"
import { useEffect, useEffectEvent } from "react"
import { restartFailedSubscriptions } from "../../services/liveSubscription"
import { startOutboxSender } from "../../stores/outboxSender"
import { useAccount } from "../useAccount"
import { useIsOffline } from "../useIsOffline"
import { useLanguage } from "../useLocale"
import { useServices } from "../useServices"

/** Sends the outbox while online, restarts denied listeners, and saves this phone's language for pushes. */
export function useBackgroundSync(user: User): void {
	const services = useServices()
	const { outbox } = useAccount()
	const isOffline = useIsOffline()
	const language = useLanguage()

	useEffect(
		() => (isOffline ? undefined : startOutboxSender(outbox, services)),
		[isOffline, outbox, services],
	)

	// Rules read the profile, so a listener that they denied may be allowed once it changes.
	useEffect(() => restartFailedSubscriptions(), [user])

	// Not reactive to `user.locale`: two phones in different languages would overwrite each other without end.
	const saveLanguage = useEffectEvent(() => {
		if (user.locale === language) return
		services.backend.updateDocument(usersCollection, user.id, { locale: language }).catch(console.warn)
	})
	useEffect(() => saveLanguage(), [language])
}
