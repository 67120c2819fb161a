import * as Notifications from "expo-notifications"
import { pushGateway } from "./pushGateway"

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationResponseReceivedListener: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
	dismissAllNotificationsAsync: jest.fn(),
	getDevicePushTokenAsync: async () => ({ data: "device-token" }),
	getLastNotificationResponse: () => ({
		notification: { request: { content: { data: { deepLink: "najma://wallet" } } } },
	}),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	unregisterForNotificationsAsync: jest.fn(),
}))

type Permissions = Notifications.NotificationPermissionsStatus

it.each([
	[{ granted: true, canAskAgain: true }, "granted"],
	[{ granted: false, canAskAgain: true }, "undetermined"],
	[{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (permissions, expected) => {
	jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permissions as Permissions)

	expect(await pushGateway.getPermission()).toBe(expected)
})

it.each([
	[true, "device-token"],
	[false, null],
])("registers with granted=%j and returns %j", async (granted, expected) => {
	jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted } as Permissions)

	expect(await pushGateway.register("sara")).toBe(expected)
})

it("reports the link of the push that launched the app", () => {
	const handler = jest.fn()

	pushGateway.onOpen(handler)

	expect(handler).toHaveBeenCalledWith("najma://wallet")
})

it("invalidates the token when it unregisters", async () => {
	await pushGateway.unregister()

	expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1)
})
