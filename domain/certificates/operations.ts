import type { OperationContracts } from "../common/operation"

export const certificatesOperations = {} as const satisfies OperationContracts
