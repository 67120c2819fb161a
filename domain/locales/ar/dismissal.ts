export const dismissal = {}

export const dismissalErrors = {
	"location-denied": "لا يمكن لنجمة معرفة موقعك. يمكنك السماح بذلك من الإعدادات.",
	"location-unavailable": "تعذّر تحديد موقعك. يرجى التأكد من تشغيل خدمة الموقع.",
}
