import type { OperationContracts } from "../common/operation"

export const schoolOperations = {} as const satisfies OperationContracts
