import type { OperationContracts } from "../common/operation"

export const eventsOperations = {} as const satisfies OperationContracts
