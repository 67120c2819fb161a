import {
	buildStoreAccount,
	type CatalogueItem,
	cataloguesCollection,
	type Child,
	type StoreAccount,
	storeAccountsCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"

/** Returns no items for a school that has not saved one yet. */
export async function getCatalogueItems(
	transaction: Transaction,
	schoolId: string,
): Promise<CatalogueItem[]> {
	return (await transaction.find(cataloguesCollection, schoolId))?.items ?? []
}

/** Returns the defaults for a child who has no stored account yet. */
export async function getStoreAccount(transaction: Transaction, child: Child): Promise<StoreAccount> {
	return (await transaction.find(storeAccountsCollection, child.id)) ?? buildStoreAccount(child)
}
