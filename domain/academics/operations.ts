import type { OperationContracts } from "../common/operation"

export const academicsOperations = {} as const satisfies OperationContracts
