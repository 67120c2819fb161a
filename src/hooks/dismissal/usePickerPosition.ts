import { type Coordinates, type PickupGroup, pickupPositionsCollection } from "@najma/domain"
import { useDeviceLocationStore } from "../../stores/deviceLocation"
import { useCurrentUser } from "../useCurrentUser"
import { useLiveDocument } from "../useLiveQuery"

type PickerPosition = Coordinates & { updatedAt: string }

/** Returns this phone's position for the picker, and the last one sent for the family's other adults. */
export function usePickerPosition(group: PickupGroup): PickerPosition | null {
	const isPicker = useCurrentUser().id === group.pickerId
	const devicePosition = useDeviceLocationStore((state) => state.position)
	const { data: sentPosition } = useLiveDocument(pickupPositionsCollection, isPicker ? null : group.id)
	if (isPicker) return devicePosition
	if (!sentPosition) return null

	const { lastLat, lastLng, updatedAt } = sentPosition
	if (lastLat === null || lastLng === null || updatedAt === null) return null
	return { latitude: lastLat, longitude: lastLng, updatedAt }
}
