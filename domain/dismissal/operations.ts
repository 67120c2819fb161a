import type { OperationContracts } from "../common/operation"

export const dismissalOperations = {} as const satisfies OperationContracts
