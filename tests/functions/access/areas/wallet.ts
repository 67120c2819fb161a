import { getRequestDocumentId } from "@najma/domain"
import type { TestServer } from "../../../support/server"
import {
	type AccessRule,
	ADMIN_RULE,
	defineAreaAccess,
	FAMILY_RECORD,
	OWNER_RULE,
	SCHOOL_RECORD,
} from "../accessRow"
import type { Accounts } from "../accounts"

const NEW_REQUEST = { requestId: "new", amountMinor: 500 }
const SAVINGS_GOAL = { title: "Roller skates", illustration: "rollerSkate", targetMinor: 15_000 } as const

async function createRecords(server: TestServer, { admin, parent, childId, schoolId }: Accounts) {
	const request = { requestId: "wallet", amountMinor: 500, schoolId }
	await server.callFunction(admin, "recordCashDeposit", {
		requestId: "wallet-funds",
		amountMinor: 10_000,
		childId,
	})
	await server.callFunction(admin, "recordCashDeposit", { ...request, childId })
	await server.callFunction(parent, "transferToChild", { ...request, childId, note: "" })
	await server.callFunction(parent, "requestPayout", request)
	await server.callFunction(parent, "setSavingsGoal", { ...SAVINGS_GOAL, childId })
	const { topUpId } = await server.callFunction(parent, "startTopUp", request)
	server.paymentVerifier.setResult(topUpId, { status: "paid", amountMinor: 500, currency: "SAR" })
	return {
		topUpId,
		payoutRequest: request,
		payoutId: getRequestDocumentId(parent.id, request.requestId),
		depositId: getRequestDocumentId(admin.id, request.requestId),
		transfer: { ...NEW_REQUEST, schoolId, childId, note: "For lunch" },
	}
}

const SAVINGS_RULE: AccessRule = { roles: ["parent", "child"], outsiders: FAMILY_RECORD }

export const walletAccess = defineAreaAccess("wallet", createRecords, {
	startTopUp: {
		roles: ["parent"],
		outsiders: SCHOOL_RECORD,
		buildInput: ({ schoolId }) => ({ ...NEW_REQUEST, schoolId }),
	},
	confirmTopUp: { ...OWNER_RULE, buildInput: ({ topUpId }) => ({ topUpId }) },
	requestOwnerTopUp: {
		roles: ["guardian"],
		outsiders: SCHOOL_RECORD,
		buildInput: ({ schoolId }) => ({ ...NEW_REQUEST, schoolId }),
	},
	transferToChild: { ...OWNER_RULE, buildInput: ({ transfer }) => transfer },
	transferFromChild: { ...OWNER_RULE, buildInput: ({ transfer }) => transfer },
	recordCashDeposit: { ...ADMIN_RULE, buildInput: ({ childId }) => ({ ...NEW_REQUEST, childId }) },
	reverseCashDeposit: { ...ADMIN_RULE, buildInput: ({ depositId }) => ({ depositId }) },
	// A wallet has one open request at most, so this repeats the fixture's.
	requestPayout: {
		roles: ["parent"],
		isReadOnly: true,
		outsiders: SCHOOL_RECORD,
		buildInput: ({ payoutRequest }) => payoutRequest,
	},
	cancelPayout: { ...OWNER_RULE, buildInput: ({ payoutId }) => ({ payoutId }) },
	decidePayout: { ...ADMIN_RULE, buildInput: ({ payoutId }) => ({ payoutId, isPaid: true }) },
	setSavingsGoal: { ...SAVINGS_RULE, buildInput: ({ childId }) => ({ ...SAVINGS_GOAL, childId }) },
	moveSavings: {
		...SAVINGS_RULE,
		buildInput: ({ childId }) => ({ ...NEW_REQUEST, childId, direction: "deposit" }),
	},
	closeSavingsGoal: { ...SAVINGS_RULE, buildInput: ({ childId }) => ({ childId }) },
})
