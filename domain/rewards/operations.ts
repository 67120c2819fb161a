import type { OperationContracts } from "../common/operation"

export const rewardsOperations = {} as const satisfies OperationContracts
