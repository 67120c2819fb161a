import type { OperationContracts } from "../common/operation"

export const walletOperations = {} as const satisfies OperationContracts
