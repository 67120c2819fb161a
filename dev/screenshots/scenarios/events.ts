import { eventsCollection, virtualClassesCollection } from "@najma/domain"
import { type Scenario, tapButton } from "../scenario"
import { overrideDocument, restoreSeed } from "../seedOverride"

export const scenarios: Scenario[] = [
	{
		name: "classes",
		account: "parent",
		path: "classes",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "classes-cancelled",
		account: "parent",
		path: "classes",
		runSteps: () => overrideDocument(virtualClassesCollection, "huda_reading", { isCancelled: true }),
		revertSteps: restoreSeed,
	},
	{ name: "classes-child", account: "omar", path: "classes" },
	{
		name: "staff-classes",
		account: "teacher",
		path: "classes?grade=4B",
		variants: ["empty", "narrow", "stress"],
	},
	{
		name: "class-new",
		account: "teacher",
		path: "classes",
		runSteps: (page) => tapButton(page, "Schedule a class"),
	},
	{
		name: "class-edit",
		account: "teacher",
		path: "classes?grade=4B",
		runSteps: (page) => tapButton(page, "Edit Reading circle"),
		variants: ["narrow", "stress"],
	},
	{
		name: "class-cancel",
		account: "teacher",
		path: "classes?grade=4B",
		runSteps: (page) => tapButton(page, "Cancel Reading circle"),
	},
	{
		name: "list",
		account: "parent",
		path: "events",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "list-cancelled",
		account: "parent",
		path: "events",
		runSteps: () => overrideDocument(eventsCollection, "faisal_museum", { isCancelled: true }),
		revertSteps: restoreSeed,
	},
	{ name: "list-child", account: "layla", path: "events" },
	{ name: "detail", account: "parent", path: "events/faisal_museum", variants: ["stress"] },
	{ name: "detail-child", account: "layla", path: "events/faisal_sports-day" },
	{
		name: "register",
		account: "parent",
		path: "events/faisal_sports-day",
		runSteps: (page) => tapButton(page, "Register"),
	},
	{
		name: "full",
		account: "parent",
		path: "events/faisal_robotics",
		runSteps: (page) => tapButton(page, "Register"),
	},
	{
		name: "cancel-registration",
		account: "parent",
		path: "events/faisal_museum",
		runSteps: (page) => tapButton(page, "Cancel Layla’s registration"),
	},
	{ name: "staff-events", account: "admin", path: "events", variants: ["empty"] },
	{
		name: "staff-events-past",
		account: "admin",
		path: "events",
		runSteps: (page) => page.getByRole("tab", { name: "Past" }).click(),
	},
	{ name: "attendees", account: "admin", path: "events/faisal_museum", variants: ["narrow", "stress"] },
	{
		name: "event-new-errors",
		account: "admin",
		path: "events",
		async runSteps(page) {
			await tapButton(page, "New event")
			await tapButton(page, "Publish event")
		},
	},
	{
		name: "event-edit",
		account: "admin",
		path: "events/faisal_museum",
		runSteps: (page) => tapButton(page, "Edit event"),
	},
	{
		name: "event-cancel",
		account: "admin",
		path: "events/faisal_museum",
		runSteps: (page) => tapButton(page, "Cancel event"),
	},
]
