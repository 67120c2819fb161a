import { AppError, getThreadId, messagesCollection, type OperationInput } from "@najma/domain"
import fc from "fast-check"
import { createAccountStorage } from "../../src/services/accountStorage"
import type { Services } from "../../src/services/services"
import { loadOutbox } from "../../src/stores/outbox"
import { startOutboxSender } from "../../src/stores/outboxSender"
import { createTestFamily, createTestStaff } from "../support/builders"
import { createTestServer } from "../support/server"

const ITEM_COUNT = 200
const FAULTS = ["droppedRequest", "lostReply", "restartBeforeReply"] as const

type Outcome = (typeof FAULTS)[number] | "delivered"

const server = createTestServer()

/** Runs the app's outbox from its saved state until it is empty or meets a fault, which ends the run like a restart. */
async function runUntilFault(userId: string, outcomes: Outcome[]) {
	const outbox = await loadOutbox(createAccountStorage(userId), server.clock.getNow)
	await new Promise<void>((resolve) => {
		async function invokeCallable(
			_callableName: string,
			{ input }: { input: OperationInput<"sendMessage"> },
		) {
			const outcome = outcomes.shift() ?? "delivered"
			await (outcome === "droppedRequest" ? null : server.callFunction({ id: userId }, "sendMessage", input))
			if (outcome === "delivered") return
			if (outcome === "restartBeforeReply") return endRun()
			setImmediate(endRun)
			throw new AppError("network", `simulated ${outcome}`)
		}
		function endRun() {
			stopSender()
			resolve()
		}
		const stopSender = startOutboxSender(outbox, { backend: { invokeCallable } } as unknown as Services)
		outbox.store.subscribe(({ items }) => items.length === 0 && endRun())
	})
	return outbox.store.getState().items.length
}

it("delivers 200 queued messages once each and in order through dropped requests, lost replies and restarts", async () => {
	const { school, parent, child } = await createTestFamily(server)
	const teacher = await createTestStaff(server, school, ["teacher"])
	const threadId = getThreadId({ childId: child.id, adultId: parent.id, teacherId: teacher.id })
	const expectedTexts = Array.from({ length: ITEM_COUNT }, (_, index) => `message-${index}`)
	const outbox = await loadOutbox(createAccountStorage(parent.id), server.clock.getNow)
	for (const text of expectedTexts)
		await outbox.enqueueItem({
			id: text,
			operation: "sendMessage",
			input: { requestId: text, threadId, text },
		})
	const outcomes = fc.sample(fc.constantFrom<Outcome>(...FAULTS, ...Array<Outcome>(7).fill("delivered")), {
		seed: 7,
		numRuns: 2 * ITEM_COUNT,
	})

	let unsentCount = ITEM_COUNT
	while (unsentCount > 0) unsentCount = await runUntilFault(parent.id, outcomes)

	const messages = await server.listWhere(messagesCollection, "threadId", threadId)
	expect(messages.sort((first, second) => first.sequence - second.sequence).map(({ text }) => text)).toEqual(
		expectedTexts,
	)
})
