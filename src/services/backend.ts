import {
	type AppError,
	type Collection,
	getCallableName,
	getOperationArea,
	type OperationInput,
	type OperationName,
	type OperationOutput,
	type Query,
	type StoredDocument,
} from "@najma/domain"

export type SnapshotObserver<Data> = {
	/** `isFromCache` is true until the server has confirmed `data`, and again while it is unreachable. */
	onData: (data: Data, isFromCache: boolean) => void
	/** Ends the subscription. */
	onError: (error: AppError) => void
}

/** Firestore and Cloud Functions, in the domain's types. Every failure is an AppError. */
export type Backend = {
	subscribeToQuery: <T extends StoredDocument>(query: Query<T>, observer: SnapshotObserver<T[]>) => () => void
	subscribeToDocument: <T extends StoredDocument>(
		collection: Collection<T>,
		id: string,
		observer: SnapshotObserver<T | null>,
	) => () => void
	/** Writes the few fields that rules let a client write. Offline, it resolves after reconnecting. */
	updateDocument: <T extends StoredDocument>(
		collection: Collection<T>,
		id: string,
		fields: Partial<NoInfer<T>>,
	) => Promise<void>
	invokeCallable: (callableName: string, data: unknown) => Promise<unknown>
	/** Reconnects now. On a phone Firestore gets no network events, so it would wait out a backoff of about 60 s. */
	resetConnection: () => Promise<void>
	/** Returns the address of an HTTP function. */
	getEndpointUrl: (functionName: string) => string
}

export function callFunction<Name extends OperationName>(
	backend: Backend,
	operation: Name,
	input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
	const callableName = getCallableName(getOperationArea(operation))
	return backend.invokeCallable(callableName, { operation, input }) as Promise<OperationOutput<Name>>
}
