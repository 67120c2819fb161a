import type { AccountStorage } from "../services/accountStorage"
import type { QueryCache } from "../services/queryCache"
import type { Outbox } from "../stores/outbox"
import { createRequiredContext } from "./createRequiredContext"

/** What the signed-in account keeps on this phone. */
export type Account = { storage: AccountStorage; queryCache: QueryCache; outbox: Outbox }

export const [AccountContext, useAccount] = createRequiredContext<Account>("AccountContext")
