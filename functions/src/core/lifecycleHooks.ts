import type { Child, MemberRemoval, User } from "@najma/domain"
import type { ServerContext } from "./context"
import type { Transaction } from "./transaction"

/** How an area follows a change of membership. A hook that takes the context must be safe to run again. */
export type LifecycleHooks = {
	/** Cancels and refunds what the child has open at the school, before the child's money returns to the parent. */
	onChildLeaveSchool?: (transaction: Transaction, child: Child) => Promise<void>
	/** Refreshes copies of the child's name, photo, allergens or grade. */
	onChildUpdate?: (context: ServerContext, child: Child) => Promise<void>
	/** Refreshes copies of an adult's name, photo, permissions or grades. */
	onUserUpdate?: (context: ServerContext, user: User) => Promise<void>
	/** Ends what a guardian or staff member has open in the family or school that they left. A retry can run minutes later. */
	onMemberRemove?: (context: ServerContext, removal: MemberRemoval) => Promise<void>
	/** Deletes or anonymises the records and files about a child. */
	onChildDelete?: (context: ServerContext, child: Child) => Promise<void>
	/** Deletes or anonymises the records that name an adult. */
	onUserDelete?: (context: ServerContext, user: User) => Promise<void>
	/** Deletes or anonymises the family's remaining records, after its children are deleted. */
	onFamilyDelete?: (context: ServerContext, familyId: string) => Promise<void>
}
