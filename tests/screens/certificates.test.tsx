import { AppError, certificatesCollection } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { createCertificateFixture } from "../support/certificates"
import { pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

/** Issues "Science Fair" to Layla and waits for the emulator's trigger to render it. */
async function createReadyFixture() {
	const fixture = await createCertificateFixture(server)
	await fixture.issueCertificates()
	await waitFor(async () => expect((await fixture.getCertificate()).status).toBe("ready"))
	return { ...fixture, path: `certificates/${fixture.certificateId}` }
}

describe("the list of certificates", () => {
	it("opens a report in two taps from home", async () => {
		const { parent, child, addMarks, issueReportCards } = await createCertificateFixture(server)
		await addMarks("maths", [[child, 91]])
		await issueReportCards({ commentsByChildId: { [child.id]: "A lovely term." } })
		await renderApp({ user: parent })

		await pressButton("Certificates")
		await pressButton("Term 2 Report")

		expect(await screen.findByText("A lovely term.")).toBeVisible()
	})

	it("counts a document as it arrives", async () => {
		const { guardian, issueCertificates } = await createCertificateFixture(server)
		await renderApp({ user: guardian, path: "certificates" })
		await screen.findByText("Proud moments go here")

		await issueCertificates()

		expect(await screen.findByRole("tab", { name: "Certificates, 1" })).toBeVisible()
	})

	it("shows a child the progress toward the next achievement", async () => {
		const { child } = await createCertificateFixture(server)
		await renderApp({ user: child, path: "certificates" })

		await pressRole("tab", /Achievements/)

		expect(await screen.findByText("7 days to go")).toBeVisible()
	})

	it("clears the New mark once the document is opened", async () => {
		const { parent } = await createReadyFixture()
		await renderApp({ user: parent, path: "certificates" })
		await screen.findByText("New")

		await pressButton("Science Fair")

		await waitFor(() =>
			expect(screen.queryByText("New", { includeHiddenElements: true })).not.toBeOnTheScreen(),
		)
	})

	it("opens a downloaded file offline", async () => {
		const { parent } = await createReadyFixture()
		const { services, setConnected } = await renderApp({ user: parent, path: "certificates" })
		await pressButton("Download Science Fair")
		await screen.findByRole("button", { name: "Open saved Science Fair" })
		await setConnected(false)
		await pressButton("Science Fair")

		await pressButton("Open, print or share")

		await waitFor(() =>
			expect(services.downloadStore.sharedFiles).toMatchObject([{ name: "Layla Haddad - Science Fair.pdf" }]),
		)
	})
})

describe("a certificate's detail", () => {
	it("gives a screen reader the page's text", async () => {
		const { parent, path } = await createReadyFixture()

		await renderApp({ user: parent, path })

		expect(
			await screen.findByLabelText(/Science Fair\sLayla Haddad\sFor a solar still\.\sHuda Mansour/),
		).toBeVisible()
	})

	it("shares the Arabic page from the English app", async () => {
		const { parent, path, getCertificate } = await createReadyFixture()
		const { files } = await getCertificate()
		const { services } = await renderApp({ user: parent, path })
		await pressButton("Show in Arabic")

		await pressButton("Share")

		await waitFor(() =>
			expect(services.downloadStore.sharedFiles).toMatchObject([{ url: files?.ar.fileUrl }]),
		)
	})

	it("shows a download's progress", async () => {
		const { parent, path } = await createReadyFixture()
		const { services } = await renderApp({ user: parent, path })
		jest
			.spyOn(services.downloadStore, "downloadFile")
			.mockImplementation((_, onProgress) => new Promise(() => onProgress(0.4)))

		await pressButton("Download PDF")

		expect(await screen.findByRole("progressbar", { name: "Download progress" })).toHaveAccessibilityValue({
			now: 40,
		})
	})

	it("saves the file when a failed download is retried", async () => {
		const { parent, path } = await createReadyFixture()
		const { services } = await renderApp({ user: parent, path })
		jest
			.spyOn(services.downloadStore, "downloadFile")
			.mockRejectedValueOnce(new AppError("download-failed", "connection lost"))
		await pressButton("Download PDF")

		await pressButton("Retry download")

		expect(await screen.findByText("Saved on this phone. It opens offline too.")).toBeVisible()
	})

	it("renders a failed page again on Retry", async () => {
		const { parent, path, certificateId } = await createReadyFixture()
		await server.updateDocument(certificatesCollection, certificateId, { status: "failed", files: null })
		await renderApp({ user: parent, path })

		await pressButton("Retry")

		expect(await screen.findByRole("button", { name: "Download PDF" })).toBeVisible()
	})

	it("says that a revoked document is no longer available", async () => {
		const { parent, teacher, path, certificateId } = await createReadyFixture()
		await renderApp({ user: parent, path })
		await screen.findByRole("button", { name: "Download PDF" })

		await server.callFunction(teacher, "revokeCertificates", { certificateIds: [certificateId] })

		expect(await screen.findByText("No longer available")).toBeVisible()
	})
})
