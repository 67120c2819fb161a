/** The text that is printed on a document. */
export const certificateWording = {
	kinds: { certificate: "Certificate", report: "Report card", achievement: "Achievement" },
	page: {
		awardedTo: "Proudly awarded to",
		earnedBy: "Earned by",
		familyHeading: "From your family, with pride",
		familyRole: "On behalf of the family",
		teacherRole: "Teacher, Grade {{grade}}",
		adminRole: "School administration",
	},
	report: {
		title: "{{term}} Report",
		caption: "Grade {{grade}} · School year {{schoolYear}}",
		average: "Average",
		present: "Present",
		late: "Late",
		absent: "Absent",
		excused: "Excused",
		comment: "Teacher’s comment",
	},
	templates: {
		starOfTheWeek: {
			title: "Star of the Week",
			citation: "For a week of effort and enthusiasm that lit up our whole class.",
		},
		excellence: {
			title: "Academic Excellence",
			citation: "For outstanding results, earned through curiosity and steady work.",
		},
		mostImproved: {
			title: "Most Improved",
			citation: "For never giving up, and for how far that has carried you.",
		},
		kindness: {
			title: "Kind Classmate",
			citation: "For the kindness and good manners that make our class a happier place.",
		},
		attendance: {
			title: "Perfect Attendance",
			citation: "For being here every day, on time and ready to learn.",
		},
		reading: { title: "Reading Champion", citation: "For a love of books that grows with every page." },
		quran: {
			title: "Quran Achievement",
			citation: "For devotion to memorising the Holy Quran and reciting it beautifully.",
		},
		science: { title: "Young Scientist", citation: "For asking great questions and testing every answer." },
		art: {
			title: "Creative Artist",
			citation: "For imagination and care that shine in every piece of work.",
		},
		sport: { title: "Sports Star", citation: "For skill, team spirit and fair play." },
		firstPlace: {
			title: "First Place",
			citation: "For winning first place with a performance to be proud of.",
		},
		appreciation: {
			title: "With Our Thanks",
			citation: "For a contribution that made a real difference to our school.",
		},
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
		label: "Monthly report",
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
