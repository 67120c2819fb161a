import type { OperationContracts } from "../common/operation"

export const chatOperations = {} as const satisfies OperationContracts
