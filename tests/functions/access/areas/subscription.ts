import type { TestServer } from "../../../support/server"
import { acceptReceipt, buildBillingOrder } from "../../../support/wallet"
import { defineAreaAccess, OWNER_RULE } from "../accessRow"
import type { Accounts } from "../accounts"

const ALLOWANCE = { amountMinor: 1000, schedule: { frequency: "weekly", weekday: 0 } } as const

async function createRecords(server: TestServer, { parent, childId }: Accounts) {
	const order = buildBillingOrder()
	acceptReceipt(server, order)
	await server.callFunction(parent, "verifySubscription", order)
	await server.callFunction(parent, "setAllowance", { ...ALLOWANCE, childId })
	return { order }
}

export const subscriptionAccess = defineAreaAccess("subscription", createRecords, {
	verifySubscription: {
		roles: ["parent"],
		outsiders: { otherSchool: "receipt-already-used", otherFamily: "receipt-already-used" },
		buildInput: ({ order }) => order,
	},
	setAllowance: { ...OWNER_RULE, buildInput: ({ childId }) => ({ ...ALLOWANCE, childId }) },
	stopAllowance: { ...OWNER_RULE, buildInput: ({ childId }) => ({ childId }) },
})
