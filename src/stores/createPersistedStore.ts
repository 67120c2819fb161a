import AsyncStorage from "@react-native-async-storage/async-storage"
import type * as z from "zod"
import { create, type Mutate, type StoreApi, type UseBoundStore } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", unknown]]>>

/** Creates a device-wide store in AsyncStorage. Start-up loads it with `persist.rehydrate()`. */
export function createPersistedStore<State>(
	name: string,
	schema: z.ZodType<State>,
	initialState: NoInfer<State>,
): PersistedStore<State> {
	return create<State>()(
		persist<State, [], [], unknown>(() => initialState, {
			name: `najma:${name}`,
			version: 1,
			storage: createJSONStorage(() => AsyncStorage),
			skipHydration: true,
			merge: (savedState) => schema.safeParse(savedState).data ?? initialState,
		}),
	)
}
