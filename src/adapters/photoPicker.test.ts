import * as ImagePicker from "expo-image-picker"
import { photoPicker } from "./photoPicker"

const mockResize = jest.fn()

jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: async () => ({ granted: false }),
}))
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { JPEG: "jpeg" },
	ImageManipulator: {
		manipulate: () => ({
			resize: mockResize,
			renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///resized.jpg" }) }),
		}),
	},
}))

function pickFromLibrary(size: { width: number; height: number } | null) {
	mockResize.mockClear()
	jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
		assets: size && [{ uri: "file:///photo.heic", ...size }],
	} as ImagePicker.ImagePickerResult)
	return photoPicker.pickPhoto("library", "original")
}

it.each([
	[{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
	[{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
	[{ width: 800, height: 600 }, []],
])("limits the longer side of a %j photo", async (size, expectedCalls) => {
	await pickFromLibrary(size)

	expect(mockResize.mock.calls).toEqual(expectedCalls)
})

it("returns the re-encoded file even when no resize is needed", async () => {
	expect(await pickFromLibrary({ width: 800, height: 600 })).toEqual({ uri: "file:///resized.jpg" })
})

it("returns null when the user cancels", async () => {
	expect(await pickFromLibrary(null)).toBeNull()
})

it("throws camera-denied without the camera permission", async () => {
	await expect(photoPicker.pickPhoto("camera", "square")).rejects.toMatchObject({ code: "camera-denied" })
})
