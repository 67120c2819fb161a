import { act, waitFor } from "@testing-library/react-native"
import type { FakeServices } from "../../dev/fakes/createFakeServices"

/** Taps a card once the app is waiting for one. */
export async function tapCard({ cardReader }: FakeServices, cardNumber: string) {
	await waitFor(() => expect(cardReader.isReading()).toBe(true))
	act(() => cardReader.tapCard(cardNumber))
}
