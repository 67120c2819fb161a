import type { Access, TranslationKey } from "@najma/domain"
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import type { TabIconName } from "../components/ui/TabButton"

/** The states before an account can use the app. Each has its own stack, which opens on its first screen. */
export type EntryStage = "signedOut" | "noProfile" | "pendingStaff"

export type TabDefinition = {
	labelKey: TranslationKey
	icon: TabIconName
	/** "home" sits in the centre; the other tabs sort around it by number. */
	position: "home" | number
	useBadgeCount?: () => number
}

export type ScreenDefinition = {
	/** A screen with parameters declares its props as `StaticScreenProps<Params>`. */
	component: (props: never) => ReactNode
	access: readonly (Exclude<Access, "signedIn"> | EntryStage)[]
	/** The deep link path, such as "tasks/:taskId". Screens of different roles may share one. */
	path?: string
	tab?: TabDefinition
	options?: NativeStackNavigationOptions
}

export type ScreenDefinitions = Record<string, ScreenDefinition>
