import type { OperationContracts } from "../common/operation"

export const familyOperations = {} as const satisfies OperationContracts
