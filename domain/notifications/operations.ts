import type { OperationContracts } from "../common/operation"

export const notificationsOperations = {} as const satisfies OperationContracts
