export const dismissal = {}

export const dismissalErrors = {
	"location-denied": "Najma can’t see your location. Allow it in Settings.",
	"location-unavailable": "We can’t find your location. Check that location is turned on.",
}
