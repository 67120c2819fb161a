import type { OperationContracts } from "../common/operation"

export const subscriptionOperations = {} as const satisfies OperationContracts
