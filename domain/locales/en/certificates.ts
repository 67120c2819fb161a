export const certificates = {
	page: {
		familyHeading: "From your family, with pride",
		familyRole: "On behalf of the family",
	},
	achievements: {
		tasks1: { title: "First Task Done", citation: "Every great habit starts with one finished task." },
		tasks10: { title: "10 Tasks Done", citation: "Ten tasks finished and approved. What a start!" },
		tasks50: {
			title: "50 Tasks Done",
			citation: "Fifty tasks finished and approved, one good day after another.",
		},
		tasks100: {
			title: "100 Tasks Done",
			citation: "One hundred tasks finished and approved. The whole family can count on you.",
		},
		streak7: { title: "7-Day Streak", citation: "Every task done, seven days running." },
		streak30: {
			title: "30-Day Streak",
			citation: "Every task done, thirty days running. That is how a habit is made.",
		},
		goal: { title: "Goal Reached", citation: "For collecting {{stars}} and reaching the goal “{{goal}}”." },
		savings: { title: "Super Saver", citation: "For patiently saving {{amount}} toward “{{goal}}”." },
	},
	progressReport: {
		title: "Progress in {{month}}",
		caption: "A month of tasks, stars, saving and spending",
		taskShare: "Tasks completed",
		approvedTaskCount: "Tasks approved",
		dueTaskCount: "Tasks due",
		earnedStarCount: "Stars earned",
		receivedMinor: "Money received",
		savedMinor: "Saved",
		spentMinor: "Spent",
	},
}

export const certificatesErrors = {}
