import { screen } from "@testing-library/react-native"
import { createTestChild } from "../support/builders"
import { buildPasswordProtectedPdf, createCertificateFixture } from "../support/certificates"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

async function fillUploadForm() {
	await pressButton("Upload a file")
	await pressButton("File")
	await pressButton("Student")
	await pressRole("radio", "Layla Haddad")
	await fillField("Title", "Spelling Bee")
}

describe("awarding a certificate", () => {
	it("issues a template after its preview", async () => {
		const { teacher } = await createCertificateFixture(server)
		await renderApp({ user: teacher, path: "certificates" })
		await pressButton("Award a certificate")
		await pressRole("radio", "Kind Classmate")
		await pressRole("checkbox", "Layla Haddad")
		await pressButton("Preview")

		await pressButton("Issue 1 certificate")

		expect(await screen.findByRole("button", { name: "Kind Classmate" })).toBeVisible()
	})

	it("asks for a student before the preview", async () => {
		const { teacher } = await createCertificateFixture(server)
		await renderApp({ user: teacher, path: "certificates/new/4B" })

		await pressButton("Choose students to preview")

		expect(await screen.findByText("Choose at least one")).toBeVisible()
	})

	it("keeps typed wording when the teacher declines a template's", async () => {
		const { teacher } = await createCertificateFixture(server)
		await renderApp({ user: teacher, path: "certificates/new/4B" })
		await pressButton("Edit wording")
		await fillField("Title in English", "Chess Champion")
		await pressRole("radio", "First Place")

		await pressButton("Keep my wording")

		expect(await screen.findByDisplayValue("Chess Champion")).toBeOnTheScreen()
	})
})

describe("issuing report cards", () => {
	it("flags a student's missing marks", async () => {
		const fixture = await createCertificateFixture(server)
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await fixture.addMarks("maths", [
			[fixture.child, 90],
			[sibling, 80],
		])
		await fixture.addMarks("science", [[fixture.child, 70]])

		await renderApp({ user: fixture.teacher, path: "certificates/reports/4B" })

		expect(await screen.findByText("Missing: Science")).toBeVisible()
	})

	it("puts the teacher's comment on the issued report", async () => {
		const { teacher, child, addMarks } = await createCertificateFixture(server)
		await addMarks("maths", [[child, 90]])
		await renderApp({ user: teacher, path: "certificates" })
		await pressButton("Issue report cards")
		await pressButton("Add a comment for Layla Haddad")
		await fillField("Comment for Layla", "A lovely term.")
		await pressButton("Preview")

		await pressButton("Issue 1 report card")

		await pressButton(/Term 2 Report/)
		await pressButton(/Layla Haddad/)
		expect(await screen.findByText("A lovely term.")).toBeVisible()
	})
})

describe("uploading a file", () => {
	it("lists the uploaded document", async () => {
		const { teacher } = await createCertificateFixture(server)
		await renderApp({ user: teacher, path: "certificates" })
		await fillUploadForm()

		await pressButton("Send to the family")

		expect(await screen.findByRole("button", { name: "Spelling Bee" })).toBeVisible()
	})

	async function submitPasswordProtectedFile() {
		const { teacher } = await createCertificateFixture(server)
		const { services } = await renderApp({ user: teacher, path: "certificates" })
		const file = { name: "locked.pdf", base64: buildPasswordProtectedPdf().toString("base64") }
		jest.spyOn(services.documentPicker, "pickDocument").mockResolvedValue(file)
		await fillUploadForm()
		await pressButton("Send to the family")
	}

	it("names the cause of a rejected upload", async () => {
		await submitPasswordProtectedFile()

		expect(
			await screen.findByText("This PDF is protected by a password. Save a copy without one."),
		).toBeVisible()
	})

	it("keeps the title after a rejected upload", async () => {
		await submitPasswordProtectedFile()
		await screen.findByText(/protected by a password/)

		expect(screen.getByDisplayValue("Spelling Bee")).toBeVisible()
	})
})

describe("an issued document", () => {
	it("shows as opened once the parent opens it", async () => {
		const { teacher, parent, batchId, certificateId, issueCertificates } =
			await createCertificateFixture(server)
		await issueCertificates()
		await renderApp({ user: teacher, path: `certificates/batches/${batchId}` })
		await screen.findByText("Not opened")

		await server.callFunction(parent, "markCertificateOpened", { certificateId, revision: 1 })

		expect(await screen.findByText("Opened")).toBeVisible()
	})

	it("shows the corrected title", async () => {
		const { teacher, certificateId, issueCertificates } = await createCertificateFixture(server)
		await issueCertificates()
		await renderApp({ user: teacher, path: `certificates/${certificateId}` })
		await pressButton("Correct")
		await fillField("Title in English", "Maths Fair")

		await pressButton("Issue the correction")

		expect(await screen.findByLabelText(/Maths Fair\sLayla Haddad/)).toBeVisible()
	})

	it("leaves the list once it is revoked", async () => {
		const { teacher, issueCertificates } = await createCertificateFixture(server)
		await issueCertificates()
		await renderApp({ user: teacher, path: "certificates" })
		await pressButton(/Science Fair/)
		await pressButton("Revoke")
		await screen.findByText("Revoke this document?")

		await pressButton("Revoke")

		expect(await screen.findByText("Nothing issued yet")).toBeVisible()
	})
})
