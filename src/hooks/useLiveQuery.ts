import {
	AppError,
	type Collection,
	getActiveFilters,
	idSchema,
	type Query,
	type StoredDocument,
} from "@najma/domain"
import { useLayoutEffect } from "react"
import useSWR, { useSWRConfig } from "swr"
import { useStore } from "zustand"
import { restartFailedSubscriptions, type Subscribe } from "../services/liveSubscription"
import { getSubscriptionRegistry } from "../services/subscriptionRegistry"
import { useIsOffline } from "./useIsOffline"
import { useServices } from "./useServices"

/** What every data hook returns. `data` is undefined until saved or live data exists. */
export type LiveResult<Data> = {
	data: Data | undefined
	error: AppError | undefined
	isLoading: boolean
	retryQuery: () => void
}

const OFFLINE_ERROR = new AppError("offline", "no saved data exists and the device is offline")
const NOT_FOUND_ERROR = new AppError("not-found", "the document is missing or not readable")

function useSubscription<Data>(key: string | null, subscribe: Subscribe<Data> | null): LiveResult<Data> {
	const isOffline = useIsOffline()
	const { cache, mutate } = useSWRConfig()
	const registry = getSubscriptionRegistry(cache)
	const { data } = useSWR<Data>(key, null)
	const listenerError = useStore(registry.errorStore, (errorsByKey) =>
		key === null ? undefined : errorsByKey[key],
	)

	useLayoutEffect(() => {
		if (key === null || subscribe === null) return
		return registry.retainSubscription(
			key,
			subscribe,
			(nextData) => void mutate(key, nextData, { revalidate: false }),
		)
		// eslint-disable-next-line react-hooks/exhaustive-deps -- `key` identifies what `subscribe` reads.
	}, [key, registry, mutate])

	const isWaiting = key !== null && data === undefined
	const error = listenerError ?? (isWaiting && isOffline ? OFFLINE_ERROR : undefined)
	return {
		data,
		error,
		isLoading: isWaiting && !error,
		retryQuery: restartFailedSubscriptions,
	}
}

export function getQueryKey<T extends StoredDocument>(query: Query<T>): string {
	return JSON.stringify([query.collection.name, getActiveFilters(query), query.orderBy, query.limit])
}

/** Returns a query's rows, saved ones first and then live. Pass null to read nothing. */
export function useLiveQuery<T extends StoredDocument>(query: Query<T> | null): LiveResult<T[]> {
	const { backend } = useServices()
	return useSubscription<T[]>(
		query && getQueryKey(query),
		query && ((observer) => backend.subscribeToQuery(query, observer)),
	)
}

/** Returns a document, or null data while it is missing. Its read rule must not depend on `resource`. */
export function useOptionalDocument<T extends StoredDocument>(
	collection: Collection<T>,
	id: string | null,
): LiveResult<T | null> {
	const { backend } = useServices()
	return useSubscription<T | null>(
		id === null ? null : `${collection.name}/${id}`,
		id === null ? null : (observer) => backend.subscribeToDocument(collection, id, observer),
	)
}

/** Returns a document. One that is missing or unreadable, as after a stale link, gives the error "not-found". */
export function useLiveDocument<T extends StoredDocument>(
	collection: Collection<T>,
	id: string | null,
): LiveResult<T> {
	const isMalformedId = id !== null && !idSchema.safeParse(id).success
	const result = useOptionalDocument(collection, isMalformedId ? null : id)
	if (isMalformedId || result.data === null || result.error?.code === "permission-denied") {
		return { ...result, data: undefined, error: NOT_FOUND_ERROR }
	}
	return { ...result, data: result.data }
}

export function mapResult<Data, Mapped>(
	result: LiveResult<Data>,
	mapData: (data: Data) => Mapped,
): LiveResult<Mapped> {
	return { ...result, data: result.data === undefined ? undefined : mapData(result.data) }
}

/** Joins named results into one that has data once each of them has. */
export function combineResults<Data extends object>(results: {
	[Name in keyof Data]: LiveResult<Data[Name]>
}): LiveResult<Data> {
	const entries = Object.entries<LiveResult<unknown>>(results)
	const hasAllData = entries.every(([, result]) => result.data !== undefined)
	const error = entries.find(([, result]) => result.error)?.[1].error
	return {
		data: hasAllData
			? (Object.fromEntries(entries.map(([name, result]) => [name, result.data])) as Data)
			: undefined,
		error,
		isLoading: !hasAllData && !error,
		retryQuery: restartFailedSubscriptions,
	}
}
