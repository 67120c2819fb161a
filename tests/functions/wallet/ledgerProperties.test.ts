import {
	AppError,
	cashTransactionsCollection,
	childrenCollection,
	mealOrdersCollection,
	purchasesCollection,
	starTransactionsCollection,
	topUpsCollection,
	walletTransactionsCollection,
} from "@najma/domain"
import fc from "fast-check"
import { getBalances } from "../../support/wallet"
import {
	type Call,
	type CommandName,
	type CommandParameters,
	createLedgerFixture,
	LEDGER_COMMANDS,
	type LedgerFixture,
	OPENING_BALANCES,
} from "./ledgerCommands"

const SEED = 20270108
const SEQUENCE_COUNT = 4
const SEQUENCE_LENGTH = 70
const SETUP_TIMEOUT_MS = 300_000

const commandNames = Object.keys(LEDGER_COMMANDS) as CommandName[]
const stepArbitrary = fc.record({
	// Undoing and redeeming need an earlier approval, so the commands that lead to one are listed twice.
	name: fc.constantFrom<CommandName>(...commandNames, "submitTask", "approveTask"),
	amountMinor: fc.integer({ min: 1, max: 4000 }),
	choice: fc.nat(11),
})
const sequenceArbitrary = fc.array(stepArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH })

function sumBy<T>(rows: T[], getValue: (row: T) => number) {
	return rows.reduce((sum, row) => sum + getValue(row), 0)
}

async function getStoredBalances({ server, child }: LedgerFixture) {
	const [balances, { starBalance }] = await Promise.all([
		getBalances(server, child),
		server.database.get(childrenCollection, child.id),
	])
	return { ...balances, starBalance }
}

async function getLedgerBalances({ server, family }: LedgerFixture) {
	const entries = await server.listWhere(walletTransactionsCollection, "familyId", family.id)
	const starEntries = await server.listWhere(starTransactionsCollection, "familyId", family.id)
	const sumAccount = (name: string) =>
		sumBy(entries, ({ account, amountMinor }) => (account === name ? amountMinor : 0))
	return {
		parentMinor: sumAccount("parent"),
		childMinor: sumAccount("child"),
		savingsMinor: sumAccount("savings"),
		starBalance: sumBy(starEntries, ({ starCount }) => starCount),
	}
}

/** Returns what was paid in less what was paid out, from the payment and order records rather than the ledger. */
async function getNetInflowMinor({ server, family }: LedgerFixture) {
	const topUps = await server.listWhere(topUpsCollection, "familyId", family.id)
	const cashTransactions = await server.listWhere(cashTransactionsCollection, "familyId", family.id)
	const purchases = await server.listWhere(purchasesCollection, "familyId", family.id)
	const mealOrders = await server.listWhere(mealOrdersCollection, "familyId", family.id)
	return (
		OPENING_BALANCES.parentMinor +
		OPENING_BALANCES.childMinor +
		sumBy(topUps, ({ status, amountMinor }) => (status === "verified" ? amountMinor : 0)) +
		sumBy(cashTransactions, ({ kind, amountMinor }) => (kind === "deposit" ? amountMinor : -amountMinor)) -
		sumBy([...purchases, ...mealOrders], ({ status, totalMinor }) =>
			["approved", "completed", "placed"].includes(status) ? totalMinor : 0,
		)
	)
}

/** Returns "succeeded" or the code of the expected failure. Any other error fails the test. */
async function sendCall({ server }: LedgerFixture, { caller, name, input }: Call) {
	try {
		await server.callFunction(caller, name, input)
		return "succeeded"
	} catch (error) {
		if (!(error instanceof AppError)) throw error
		return error.code
	}
}

async function runSequence(sequence: (CommandParameters & { name: CommandName })[]) {
	const fixture = await createLedgerFixture()
	const steps = []
	for (const { name, ...parameters } of sequence) {
		fixture.server.clock.advanceTime(1000)
		const call = await LEDGER_COMMANDS[name](fixture, parameters)
		if (!call) continue
		const outcome = await sendCall(fixture, call)
		const balances = await getStoredBalances(fixture)
		await sendCall(fixture, call)
		steps.push({ name, outcome, balances, balancesAfterRepeat: await getStoredBalances(fixture) })
	}
	return {
		steps,
		balances: await getStoredBalances(fixture),
		ledgerBalances: await getLedgerBalances(fixture),
		netInflowMinor: await getNetInflowMinor(fixture),
	}
}

describe("random sequences of star and money operations, each call sent twice", () => {
	let runs: Awaited<ReturnType<typeof runSequence>>[]
	let steps: (typeof runs)[number]["steps"]

	beforeAll(async () => {
		runs = await Promise.all(
			fc.sample(sequenceArbitrary, { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true }).map(runSequence),
		)
		steps = runs.flatMap((run) => run.steps)
	}, SETUP_TIMEOUT_MS)

	it("never makes a balance negative", () => {
		expect(steps.filter(({ balances }) => Math.min(...Object.values(balances)) < 0)).toEqual([])
	})

	it("changes no balance on a repeated call", () => {
		expect(steps.map((step) => [step.name, step.balancesAfterRepeat])).toEqual(
			steps.map((step) => [step.name, step.balances]),
		)
	})

	it("keeps each balance equal to the sum of its entries", () => {
		expect(runs.map((run) => run.balances)).toEqual(runs.map((run) => run.ledgerBalances))
	})

	it("conserves money", () => {
		const totals = runs.map(
			({ balances }) => balances.parentMinor + balances.childMinor + balances.savingsMinor,
		)

		expect(totals).toEqual(runs.map((run) => run.netInflowMinor))
	})

	it("includes a success of every command", () => {
		const succeededNames = steps.filter(({ outcome }) => outcome === "succeeded").map(({ name }) => name)

		expect(new Set(succeededNames)).toEqual(new Set(commandNames))
	})

	it.each([
		"insufficient-balance",
		"insufficient-child-balance",
		"insufficient-savings",
		"insufficient-stars",
	])("includes a call that fails with %s", (code) => {
		expect(steps.map(({ outcome }) => outcome)).toContain(code)
	})
})
