import { randomUUID } from "node:crypto"
import type { OperationInput, OperationName } from "@najma/domain"
import { createTestServer } from "../../support/server"
import { ACCESS_TABLE } from "./accessTable"
import { type Accounts, createAccounts, createSchoolWithMembers } from "./accounts"

const server = createTestServer()
const areas = Object.values(ACCESS_TABLE)
const validInputs = {} as Record<OperationName, object>
let accounts: Accounts

const EDITS: Partial<Record<OperationName, object>> = {
	addBehaviourNotes: { text: "Edited" },
	addBook: { title: "Edited" },
	addChild: { name: "Edited Name" },
	createAssignment: { title: "Edited" },
	createEvent: { endTime: "23:00" },
	createGift: { starCost: 77 },
	createGoal: { reward: { type: "points", starCount: 77 } },
	createTask: { repeat: { frequency: "daily" } },
	issueCertificates: { citation: { en: "Edited", ar: "معدّل" } },
	lendBook: { dueDate: "2027-03-29" },
	moveSavings: { amountMinor: 77 },
	postAnnouncement: { title: "Edited" },
	recordCashDeposit: { amountMinor: 7700 },
	reportThread: { note: "Edited" },
	scheduleVirtualClass: { meetingUrl: "https://meet.example.com/edited" },
	sendAbsenceNote: { text: "Edited" },
	transferToChild: { amountMinor: 77 },
}

beforeAll(async () => {
	accounts = await createAccounts(server, (await createSchoolWithMembers(server)).membersByRole)
	for (const { createInputs } of areas) Object.assign(validInputs, await createInputs(server, accounts))
})

describe.each(areas.flatMap(({ rows }) => rows).filter(({ name }) => name in EDITS))(
	"a repeated requestId of $name",
	({ name, roles, validCaller }) => {
		const requestId = randomUUID()

		function sendRequest(edits: object = {}) {
			const input = { ...validInputs[name], ...edits, requestId } as OperationInput<OperationName>
			return server.callFunction(accounts[validCaller ?? roles[0]], name, input)
		}

		let firstOutput: unknown
		beforeAll(async () => {
			firstOutput = await sendRequest()
		})

		it("returns the first output for the same input", async () => {
			expect(await sendRequest()).toEqual(firstOutput)
		})

		it("is refused for an edited input", async () => {
			await expect(sendRequest(EDITS[name])).rejects.toMatchObject({ code: "request-already-saved" })
		})
	},
)
