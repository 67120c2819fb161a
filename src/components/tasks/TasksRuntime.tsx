export function TasksRuntime(): null {
	return null
}
