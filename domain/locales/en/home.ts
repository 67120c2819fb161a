export const home = {
	tab: "Home",
	schoolTab: "School",
	greeting: {
		welcome: "Welcome, {{name}}",
		morning: "Good morning, {{name}}",
		afternoon: "Good afternoon, {{name}}",
		evening: "Good evening, {{name}}",
	},
	birthday: {
		title: "Happy birthday, {{name}}!",
		age_one: "{{count}} year old today",
		age_other: "{{count}} years old today",
	},
	enrollment: {
		pending: "The school hasn’t confirmed {{name}} yet. Tasks, rewards and the wallet already work.",
		inactive: "{{name}} isn’t enrolled at a school. The account owner can send a new request from Settings.",
	},
	fromSchool: "From school",
	thisWeek: "This week at school",
	todaysWork: "Today’s work",
	shortcuts: {
		rewards: "Rewards",
		certificates: "Certificates",
		academics: "Academics",
		library: "Library",
		cafeteria: "Cafeteria",
		pickup: "Pickup",
		classes: "Classes",
		events: "Events",
		store: "Store",
		announcements: "News",
	},
}
