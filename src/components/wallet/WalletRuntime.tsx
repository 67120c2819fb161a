export function WalletRuntime(): null {
	return null
}
