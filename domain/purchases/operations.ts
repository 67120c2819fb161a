import * as z from "zod"
import { idSchema, localDateSchema, requestIdSchema } from "../common/fields"
import { amountMinorSchema, MAX_AMOUNT_MINOR } from "../common/money"
import type { OperationContracts } from "../common/operation"
import { allergenListSchema } from "../family/child"
import { studentsCollection } from "../school/student"
import { catalogueItemFieldsSchema } from "./catalogue"
import { requestedLinesSchema } from "./orderLines"
import { purchaseStatusSchema } from "./purchase"
import { cardNumberSchema } from "./storeAccount"

const thresholdMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR)
const orderRequestSchema = z.object({ requestId: requestIdSchema, items: requestedLinesSchema })
const purchaseReferenceSchema = z.object({ purchaseId: idSchema })
const mealOrderReferenceSchema = z.object({ mealOrderId: idSchema })
const purchaseResultSchema = purchaseReferenceSchema.extend({
	status: purchaseStatusSchema,
	totalMinor: z.int(),
})

export const purchasesOperations = {
	findCardHolder: {
		access: ["clerk"],
		input: z.object({ cardNumber: cardNumberSchema }),
		output: studentsCollection.schema,
	},
	recordNfcSale: {
		access: ["clerk"],
		input: orderRequestSchema.extend({
			childId: idSchema,
			/** The student's family, so that the sale reads every document in one round trip. */
			familyId: idSchema,
			/** Null when the clerk found the student by name. */
			cardNumber: cardNumberSchema.nullable(),
		}),
		output: purchaseResultSchema,
	},
	buyStoreItems: { access: ["child"], input: orderRequestSchema, output: purchaseResultSchema },
	cancelPurchaseRequest: { access: ["child"], input: purchaseReferenceSchema },
	decidePurchase: { access: ["parent"], input: purchaseReferenceSchema.extend({ isApproved: z.boolean() }) },
	handOverPurchase: { access: ["clerk"], input: purchaseReferenceSchema },
	refundPurchase: { access: ["clerk"], input: purchaseReferenceSchema },
	placeMealOrder: {
		access: ["parent"],
		input: orderRequestSchema.extend({ childId: idSchema, date: localDateSchema }),
		output: mealOrderReferenceSchema,
	},
	cancelMealOrder: { access: ["parent"], input: mealOrderReferenceSchema },
	serveMealOrder: { access: ["clerk"], input: mealOrderReferenceSchema },
	refundMealOrder: { access: ["clerk"], input: mealOrderReferenceSchema },
	updateStoreSettings: {
		access: ["parent"],
		input: z.object({
			childId: idSchema,
			dailyLimitMinor: thresholdMinorSchema,
			lowBalanceMinor: thresholdMinorSchema,
			allergens: allergenListSchema,
		}),
	},
	setCardFrozen: { access: ["parent"], input: z.object({ childId: idSchema, isFrozen: z.boolean() }) },
	/** A null `cardNumber` removes the student's card. */
	assignCard: {
		access: ["clerk"],
		input: z.object({ childId: idSchema, cardNumber: cardNumberSchema.nullable() }),
	},
	/** The client generates the `itemId` of a new item, so a retry adds nothing. */
	saveCatalogueItem: {
		access: ["clerk"],
		input: catalogueItemFieldsSchema.extend({ itemId: requestIdSchema, priceMinor: amountMinorSchema }),
	},
	removeCatalogueItem: { access: ["clerk"], input: z.object({ itemId: idSchema }) },
} as const satisfies OperationContracts
