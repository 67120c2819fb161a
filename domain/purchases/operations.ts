import type { OperationContracts } from "../common/operation"

export const purchasesOperations = {} as const satisfies OperationContracts
