export function DismissalRuntime(): null {
	return null
}
