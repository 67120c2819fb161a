import { getPendingItems, type MessageItem } from "./pendingMessages"

function buildItem(id: string, error: MessageItem["error"] = null): MessageItem {
	return {
		id,
		operation: "sendMessage",
		input: { requestId: id, threadId: "thread", text: id },
		upload: null,
		createdAt: "2027-03-09T07:00:00.000Z",
		error,
	}
}

const firstItem = buildItem("first")
const secondItem = buildItem("second")

describe("getPendingItems", () => {
	it("keeps an item that left the outbox before its snapshot arrived", () => {
		expect(getPendingItems([firstItem, secondItem], [secondItem], new Set())).toEqual([firstItem, secondItem])
	})

	it("drops a sent item when its snapshot arrives", () => {
		expect(getPendingItems([firstItem], [], new Set(["first"]))).toEqual([])
	})

	it("drops an item whose snapshot arrived before its reply", () => {
		expect(getPendingItems([firstItem], [firstItem], new Set(["first"]))).toEqual([])
	})

	it("drops a failed item that the user deleted", () => {
		expect(
			getPendingItems([buildItem("first", { code: "chat-blocked", details: {} })], [], new Set()),
		).toEqual([])
	})

	it("drops a sent item that is older than the loaded page", () => {
		expect(getPendingItems([firstItem, secondItem], [], new Set(["second"]))).toEqual([])
	})
})
