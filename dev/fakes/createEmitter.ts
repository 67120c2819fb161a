export type Emitter<Value> = {
	/** Returns a function that removes the listener. */
	addListener: (listener: (value: Value) => void) => () => void
	emitValue: (value: Value) => void
}

export function createEmitter<Value>(): Emitter<Value> {
	const listeners = new Set<(value: Value) => void>()
	return {
		addListener(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		emitValue: (value) => listeners.forEach((listener) => listener(value)),
	}
}
