export const auth = {}

export const authErrors = {
	"too-many-attempts": "محاولات كثيرة. يمكن المحاولة مجددًا بعد 15 دقيقة.",
}
