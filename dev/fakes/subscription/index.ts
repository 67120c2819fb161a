import { type BillingOrder, DAY_MS, type PlusPlan } from "@najma/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import type { ReceiptVerification } from "../../../functions/src/subscription/receiptVerifier"
import type { Backend } from "../../../src/services/backend"
import type { BillingGateway, BillingProduct } from "../../../src/services/subscription"
import { createFakePrompt, type FakePrompt, PAYMENT_OUTCOMES } from "../wallet/fakePrompt"

export type SubscriptionFakes = { billingGateway: BillingGateway & { prompt: FakePrompt } }

const PRODUCTS: Record<PlusPlan, BillingProduct & { dayCount: number }> = {
	yearly: { plan: "yearly", priceText: "SAR 119.99", period: "year", dayCount: 365 },
	monthly: { plan: "monthly", priceText: "SAR 14.99", period: "month", dayCount: 30 },
}

/** Holds the fake store account's latest paid order. */
const ORDER_STORAGE_KEY = "fakeBillingOrder"

async function loadPaidOrder(): Promise<BillingOrder | null> {
	return JSON.parse((await AsyncStorage.getItem(ORDER_STORAGE_KEY)) ?? "null") as BillingOrder | null
}

function buildValidResult(
	order: BillingOrder,
	remainingDayCount: number,
	willRenew: boolean,
): ReceiptVerification {
	const expiresAt = new Date(Date.now() + remainingDayCount * DAY_MS).toISOString()
	return { status: "valid", providerOrderId: order.orderId, plan: order.plan, expiresAt, willRenew }
}

export function createSubscriptionFakes(backend: Backend): SubscriptionFakes {
	const prompt = createFakePrompt()

	async function setResult(order: BillingOrder, result: ReceiptVerification, delayMs = 0): Promise<void> {
		await backend.invokeCallable("setFakeReceiptResult", { key: order.receipt, result, delayMs })
	}

	return {
		billingGateway: {
			prompt,
			getProducts: async () => Object.values(PRODUCTS),
			async purchase(plan) {
				const { priceText, period, dayCount } = PRODUCTS[plan]
				const outcome = await prompt.requestChoice(
					{ title: "Fake store sheet", detail: `${priceText} a ${period}` },
					PAYMENT_OUTCOMES,
				)
				if (!outcome) return null

				const order = { orderId: randomUUID(), plan, receipt: randomUUID() }
				if (outcome.isApproved) await AsyncStorage.setItem(ORDER_STORAGE_KEY, JSON.stringify(order))
				await setResult(
					order,
					outcome.isApproved ? buildValidResult(order, dayCount, true) : { status: "refused" },
					outcome.delayMs,
				)
				return order
			},
			getStatus: async (orderId) => ((await loadPaidOrder())?.orderId === orderId ? "approved" : "refused"),
			restorePurchase: loadPaidOrder,
			async openSubscriptionSettings(order) {
				const { dayCount } = PRODUCTS[order.plan]
				const result = await prompt.requestChoice(
					{ title: "Fake store settings", detail: "Najma Plus" },
					{
						"Renew now": buildValidResult(order, dayCount, true),
						"Turn off renewal": buildValidResult(order, 7, false),
						"Expire now": buildValidResult(order, 0, false),
						"Change nothing": null,
					},
				)
				if (result) await setResult(order, result)
			},
		},
	}
}
