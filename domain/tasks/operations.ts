import type { OperationContracts } from "../common/operation"

export const tasksOperations = {} as const satisfies OperationContracts
