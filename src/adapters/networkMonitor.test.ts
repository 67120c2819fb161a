import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import { networkMonitor } from "./networkMonitor"

it.each([
	[true, true],
	[false, false],
	[null, true],
])("reports NetInfo's isConnected=%j as %j", (isConnected, expected) => {
	const onChange = jest.fn()
	networkMonitor.subscribe(onChange)

	jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as NetInfoState)

	expect(onChange).toHaveBeenCalledWith(expected)
})
