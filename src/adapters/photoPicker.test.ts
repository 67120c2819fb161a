import { File, Paths } from "expo-file-system"
import * as ImagePicker from "expo-image-picker"
import { photoPicker } from "./photoPicker"

const mockResize = jest.fn()
const mockResizedUri = new File(Paths.cache, "resized.jpg").uri
const pickedFile = new File(Paths.cache, "photo.heic")

jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: async () => ({ granted: false }),
}))
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { JPEG: "jpeg" },
	ImageManipulator: {
		manipulate: () => ({
			resize: mockResize,
			renderAsync: async () => ({ saveAsync: async () => ({ uri: mockResizedUri }) }),
		}),
	},
}))

function pickFromLibrary(size: { width: number; height: number } | null) {
	mockResize.mockClear()
	pickedFile.write("original")
	new File(mockResizedUri).write("resized")
	jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
		assets: size && [{ uri: pickedFile.uri, ...size }],
	} as ImagePicker.ImagePickerResult)
	return photoPicker.pickPhoto("library", "original")
}

afterEach(() => photoPicker.deletePhotosExcept?.([]))

it.each([
	[{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
	[{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
	[{ width: 800, height: 600 }, []],
])("limits the longer side of a %j photo", async (size, expectedCalls) => {
	await pickFromLibrary(size)

	expect(mockResize.mock.calls).toEqual(expectedCalls)
})

it("returns the re-encoded file even when no resize is needed", async () => {
	expect(await pickFromLibrary({ width: 800, height: 600 })).toEqual({
		uri: "file:///mock/document/photos/resized.jpg",
	})
})

it("deletes the picker's full-size copy", async () => {
	await pickFromLibrary({ width: 800, height: 600 })

	expect(pickedFile.exists).toBe(false)
})

it("returns null when the user cancels", async () => {
	expect(await pickFromLibrary(null)).toBeNull()
})

it("throws camera-denied without the camera permission", async () => {
	await expect(photoPicker.pickPhoto("camera", "square")).rejects.toMatchObject({ code: "camera-denied" })
})
