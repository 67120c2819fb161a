import {
	queryFamilyAllowances,
	queryParentWallets,
	queryPendingTopUps,
	querySavingsGoal,
	querySchoolCashHistory,
	querySchoolPayoutRequests,
	queryWalletHistory,
	queryWalletPayoutRequest,
} from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

const OWNER = ["parent"]
const CHILD_AND_ADULTS = ["parent", "guardian", "child"]

describe.each([
	{ path: "parentWallets/wallet", readers: OWNER },
	{
		path: "walletTransactions/parentEntry",
		fields: { account: "parent", ownerId: "family_school" },
		readers: OWNER,
	},
	{
		path: "walletTransactions/childEntry",
		fields: { account: "child", ownerId: "child" },
		readers: CHILD_AND_ADULTS,
	},
	{
		path: "walletTransactions/savingsEntry",
		fields: { account: "savings", ownerId: "child" },
		readers: CHILD_AND_ADULTS,
	},
	{ path: "topUps/topUp", readers: OWNER },
	{ path: "topUpRequests/guardian", readers: [] },
	{ path: "cashTransactions/payout", readers: ["parent", "admin"] },
	{ path: "savingsGoals/child", readers: CHILD_AND_ADULTS },
	{ path: "subscriptions/subscription", readers: OWNER },
	{ path: "subscriptionOrderClaims/claim", readers: [] },
	{ path: "allowances/child", readers: OWNER },
])("$path", ({ path, fields, readers }) => {
	const document = { ...CHILD_SCOPE, ...fields }

	it(`is readable only by [${readers.join(", ")}]`, async () => {
		expect(await rules.listReaders(path, document)).toEqual(readers)
	})

	it("is writable by no client", async () => {
		expect(await rules.listWriters(path, document)).toEqual([])
	})
})

describe("client queries", () => {
	it.each([
		["parent wallets", queryParentWallets("family"), OWNER],
		["the parent wallet's history", queryWalletHistory("family", "parent", "family_school"), OWNER],
		["a child's history", queryWalletHistory("family", "child", "child"), CHILD_AND_ADULTS],
		["a savings goal", querySavingsGoal("family", "child"), CHILD_AND_ADULTS],
		["pending top-ups", queryPendingTopUps("family", "school"), OWNER],
		["a wallet's payout request", queryWalletPayoutRequest("family", "school"), ["parent", "admin"]],
		["a school's payout requests", querySchoolPayoutRequests("school"), ["admin"]],
		["a school's cash history", querySchoolCashHistory("school"), ["admin"]],
		["allowances", queryFamilyAllowances("family"), OWNER],
	])("limits who can list %s", async (_, query, expectedReaders) => {
		expect(await rules.listQueryReaders(query)).toEqual(expectedReaders)
	})
})
