import { AppError, type CatalogueItem } from "@najma/domain"
import { act, renderHook } from "@testing-library/react-native"
import { useCart } from "./useCart"

const OFFERED_ITEMS = [{ id: "juice", priceMinor: 350 } as CatalogueItem]

function renderFilledCart() {
	const { result, rerender } = renderHook(useCart, { initialProps: OFFERED_ITEMS })
	act(() => result.current.setQuantity("juice", 2))

	/** Submits an order that fails with `error` when given, and returns its `requestId`. */
	async function submitOrder(error?: AppError) {
		const sendOrder = error ? jest.fn().mockRejectedValue(error) : jest.fn()
		await act(() => result.current.submitCart(sendOrder).catch(() => {}))
		return sendOrder.mock.lastCall[0].requestId
	}

	return { result, rerender, submitOrder }
}

describe("useCart", () => {
	it("drops an item that is no longer offered", () => {
		const { result, rerender } = renderFilledCart()

		rerender([])

		expect(result.current.lines).toEqual([])
	})

	it.each([
		["network", 700],
		["order-already-placed", 0],
	] as const)("after the error %s has a total of %i", async (code, expectedTotalMinor) => {
		const { result, submitOrder } = renderFilledCart()

		await submitOrder(new AppError(code, "simulated failure"))

		expect(result.current.totalMinor).toBe(expectedTotalMinor)
	})

	it("retries a failed order with the same requestId", async () => {
		const { submitOrder } = renderFilledCart()
		const failedRequestId = await submitOrder(new AppError("network", "timeout"))

		expect(await submitOrder()).toBe(failedRequestId)
	})

	it("uses a new requestId after a successful order", async () => {
		const { submitOrder } = renderFilledCart()
		const firstRequestId = await submitOrder()

		expect(await submitOrder()).not.toBe(firstRequestId)
	})
})
