import type * as z from "zod"
import { academicsOperations } from "./academics/operations"
import { authOperations } from "./auth/operations"
import { certificatesOperations } from "./certificates/operations"
import { chatOperations } from "./chat/operations"
import { mediaOperations } from "./common/media"
import { dismissalOperations } from "./dismissal/operations"
import { eventsOperations } from "./events/operations"
import { familyOperations } from "./family/operations"
import { libraryOperations } from "./library/operations"
import { notificationsOperations } from "./notifications/operations"
import { purchasesOperations } from "./purchases/operations"
import { rewardsOperations } from "./rewards/operations"
import { schoolOperations } from "./school/operations"
import { subscriptionOperations } from "./subscription/operations"
import { tasksOperations } from "./tasks/operations"
import { walletOperations } from "./wallet/operations"

export const operationsByArea = {
	academics: academicsOperations,
	auth: authOperations,
	certificates: certificatesOperations,
	chat: chatOperations,
	dismissal: dismissalOperations,
	events: eventsOperations,
	family: familyOperations,
	library: libraryOperations,
	media: mediaOperations,
	notifications: notificationsOperations,
	purchases: purchasesOperations,
	rewards: rewardsOperations,
	school: schoolOperations,
	subscription: subscriptionOperations,
	tasks: tasksOperations,
	wallet: walletOperations,
}

export const operations = {
	...academicsOperations,
	...authOperations,
	...certificatesOperations,
	...chatOperations,
	...dismissalOperations,
	...eventsOperations,
	...familyOperations,
	...libraryOperations,
	...mediaOperations,
	...notificationsOperations,
	...purchasesOperations,
	...rewardsOperations,
	...schoolOperations,
	...subscriptionOperations,
	...tasksOperations,
	...walletOperations,
}

export type AreaName = keyof typeof operationsByArea
export type OperationName = keyof typeof operations

type Contract<Name extends OperationName> = (typeof operations)[Name]

/** What a client sends. */
export type OperationInput<Name extends OperationName> = z.input<Contract<Name>["input"]>
/** What a handler receives, after parsing. */
export type HandlerInput<Name extends OperationName> = z.output<Contract<Name>["input"]>
export type OperationOutput<Name extends OperationName> =
	Contract<Name> extends { output: infer Schema } ? z.output<Schema> : void

export const AREA_NAMES = Object.keys(operationsByArea) as AreaName[]

export function getOperationArea(name: OperationName): AreaName {
	const areaName = AREA_NAMES.find((candidate) => name in operationsByArea[candidate])
	if (!areaName) throw new Error(`operation=${name} belongs to no area`)
	return areaName
}

/** Returns the deployed name of an area's callable: "handleTasksRequest". */
export function getCallableName(areaName: AreaName): string {
	return `handle${areaName.charAt(0).toUpperCase()}${areaName.slice(1)}Request`
}
