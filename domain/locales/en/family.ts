export const family = {
	noChildren: {
		title: "Add your first child",
		message: "Their tasks, wallet and school day will show up right here.",
	},
}

export const familyErrors = {}
