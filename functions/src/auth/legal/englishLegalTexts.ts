import type { LegalTexts } from "./legalTexts"

export const englishLegalTexts: LegalTexts = {
	terms: {
		title: "Terms of use",
		summary:
			"Najma links parents, children and their school. By creating an account you agree to these terms and to the privacy policy.",
		sections: [
			{
				heading: "Your account",
				body: "You must be an adult to create an account. Give your real name and contact details, keep your password to yourself, and change it if you think someone else knows it. You are responsible for what is done from your account.",
			},
			{
				heading: "Children and guardians",
				body: "Add a child only if you are their parent or legal guardian. A child signs in with a code that you give them, and you can sign them out at any time. A guardian whom you invite can see your children’s information, approve tasks, message teachers and collect your children from school, so invite only people you trust.",
			},
			{
				heading: "Schools",
				body: "Register a school or join its staff only if the school has authorised you. Each school decides whom to enrol and is responsible for what it posts and sells, including attendance, marks, certificates, menus and allergen information. Confirm a serious allergy with the school directly. The school remains responsible for handing children over safely.",
			},
			{
				heading: "Wallets and stars",
				body: "Wallet money is prepaid credit with your child’s school, in that school’s currency. It is not a bank deposit, earns no interest and does not move to another school. Ask the school to pay out a balance that you no longer need. Amounts shown in another currency are estimates. Stars have no cash value.",
			},
			{
				heading: "Najma Plus",
				body: "Najma Plus is optional. Your app store charges for it, and it renews until you cancel it there. Refunds follow the store’s rules. Deleting your account or the app does not cancel it. When it ends, nothing that you saved is deleted.",
			},
			{
				heading: "What you post",
				body: "Your photos and messages remain yours. You allow us to store them and show them to the people you share them with. Do not post anything unlawful, abusive or harmful to a child, pose as someone else, or try to reach another person’s data. We may suspend an account that does.",
			},
			{
				heading: "Availability and liability",
				body: "We work to keep Najma running, but it may be unavailable at times and a notification may arrive late. In an emergency, call the school. As far as the law allows, we are not liable for indirect losses or for what schools and other users do. Your rights as a consumer are not affected.",
			},
			{
				heading: "Leaving",
				body: "You can delete your account in Settings at any time. Ask the school to pay out any balance first, because it cannot be requested in the app afterwards.",
			},
			{
				heading: "Changes and contact",
				body: "The current terms are always in Settings. If you do not agree with a change, you can delete your account. To reach us, use the support contact on Najma’s page in your app store.",
			},
		],
	},
	privacy: {
		title: "Privacy policy",
		summary: "We use your family’s information only to run Najma. We show no advertising and sell no data.",
		sections: [
			{
				heading: "What we collect",
				body: "For adults: name, email, phone number, language and an optional photo. For children: name, birth date, school, grade, and any photo and allergies that a parent adds. We also keep what you and the school create in the app: tasks and their photos, rewards, wallet history, purchases, attendance, marks, behaviour notes, certificates, library loans, event registrations and messages. We never receive your card number.",
			},
			{
				heading: "Children",
				body: "A child cannot create an account. A parent adds them, and in doing so consents to this policy on their behalf. A child sees only their own information and cannot message anyone.",
			},
			{
				heading: "Who can see it",
				body: "You and the guardians you invite can see your children’s information. When you ask to enrol a child, the school sees your name, email and phone number and the child’s name, photo and birth date. After that, staff see only what their job needs. A chat is seen by the adult and the teacher in it. If one of them reports it, its recent messages are shown to the school’s administrators.",
			},
			{
				heading: "Location, camera and notifications",
				body: "Your location is used only during a pickup that you start, while the app is open, or to set a school’s position. Your family’s adults see it on the map; staff see only whether you are on the way, nearby or there. It is deleted when the pickup ends. The camera and your photos are used only when you add a picture or scan a code. You can turn each permission off in your phone’s settings.",
			},
			{
				heading: "Who helps us run Najma",
				body: "Google Firebase handles sign-in and stores our data, which may be outside your country. Google Maps draws the pickup map, and your app store handles subscriptions. Data is encrypted in transit and on our servers. To stop people guessing codes, we keep a hash of the network address behind a wrong code for a few hours. We disclose data to authorities only when the law requires it.",
			},
			{
				heading: "How long we keep it",
				body: "We keep information until you remove the child or delete your account. That deletes names, contact details, photos and messages. Records of money and stars stay without any name, so that the school’s accounts still add up. Signing out clears the account’s saved data from that phone.",
			},
			{
				heading: "Your rights",
				body: "You can see, correct and delete your information in Settings. Ask the school to correct a record that it posted. For a copy of your data or any other request, use the support contact on Najma’s page in your app store. You can also complain to your country’s data protection authority.",
			},
		],
	},
}
