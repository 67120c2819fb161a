import { type User, usersCollection } from "@najma/domain"
import { useEffect, useEffectEvent } from "react"
import { startOutboxSender } from "../../stores/outboxSender"
import { useAccount } from "../useAccount"
import { useIsOffline } from "../useIsOffline"
import { useLanguage } from "../useLocale"
import { useServices } from "../useServices"

/** Sends the outbox while online, and keeps the profile's language, which pushes use, equal to this phone's. */
export function useBackgroundSync(user: User): void {
	const services = useServices()
	const { outbox } = useAccount()
	const isOffline = useIsOffline()
	const language = useLanguage()

	useEffect(
		() => (isOffline ? undefined : startOutboxSender(outbox, services)),
		[isOffline, outbox, services],
	)

	// Not reactive to `user.locale`: two phones in different languages would overwrite each other without end.
	const saveLanguage = useEffectEvent(() => {
		if (user.locale === language) return
		services.backend.updateDocument(usersCollection, user.id, { locale: language }).catch(console.warn)
	})
	useEffect(() => saveLanguage(), [language])
}
