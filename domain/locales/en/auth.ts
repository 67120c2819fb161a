export const auth = {}

export const authErrors = {
	"too-many-attempts": "Too many tries. Wait 15 minutes, then try again.",
}
