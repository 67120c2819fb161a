import type { OperationContracts } from "../common/operation"

export const libraryOperations = {} as const satisfies OperationContracts
