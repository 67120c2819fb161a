import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing"
import {
	buildUser,
	getActiveFilters,
	getClaims,
	type Permission,
	type UntypedQuery,
	type User,
} from "@najma/domain"
import {
	collection,
	deleteDoc,
	doc,
	type Firestore,
	getDoc,
	getDocs,
	limit,
	query,
	setDoc,
	setLogLevel,
	updateDoc,
	where,
} from "firebase/firestore"
import { getEnvironmentAddress, getPort } from "../../dev/emulators/ports"
import { getRulesProjectId } from "../../dev/emulators/rulesCoverage"

/** The scope of a record about the actor "child". An actor's name is also its user id. */
export const CHILD_SCOPE = { familyId: "family", childId: "child", schoolId: "school", grade: "4B" }

type Actor = { profile: Pick<User, "role"> & Partial<User>; staleClaims?: object }

const FAMILY_MEMBERSHIP = { familyId: "family", enrolledSchoolIds: ["school"] }

function defineStaff(permissions: Permission[], fields: Partial<User> = {}): Actor {
	return { profile: { role: "staff", schoolId: "school", permissions, ...fields } }
}

const ACTORS = {
	parent: { profile: { role: "parent", ...FAMILY_MEMBERSHIP } },
	guardian: { profile: { role: "guardian", ...FAMILY_MEMBERSHIP } },
	child: { profile: { role: "child", ...FAMILY_MEMBERSHIP } },
	sibling: { profile: { role: "child", ...FAMILY_MEMBERSHIP } },
	otherParent: { profile: { role: "parent", ...FAMILY_MEMBERSHIP, familyId: "otherFamily" } },
	unenrolledParent: { profile: { role: "parent", familyId: "unenrolledFamily" } },
	removedGuardian: {
		profile: { role: "parent", familyId: "newFamily" },
		staleClaims: { role: "guardian", familyId: "family" },
	},
	movedGuardian: {
		profile: { role: "guardian", familyId: "unenrolledFamily" },
		staleClaims: { familyId: "family" },
	},
	signedOutChild: {
		profile: { role: "child", ...FAMILY_MEMBERSHIP, sessionVersion: 1 },
		staleClaims: { sessionVersion: 0 },
	},
	admin: defineStaff(["admin"]),
	teacher: defineStaff(["teacher"], { grades: ["4B"] }),
	otherGradeTeacher: defineStaff(["teacher"], { grades: ["5A"] }),
	clerk: defineStaff(["clerk"]),
	librarian: defineStaff(["librarian"]),
	officer: defineStaff(["dismissal"]),
	pendingStaff: defineStaff([]),
	removedStaff: { profile: { role: "staff" }, staleClaims: { schoolId: "school" } },
	otherSchoolStaff: defineStaff(["admin", "teacher", "clerk", "librarian", "dismissal"], {
		schoolId: "otherSchool",
		grades: ["4B"],
	}),
} satisfies Record<string, Actor>

type ActorName = keyof typeof ACTORS | "anonymous"

/** The enrolled families and approved staff of "school". */
export const SCHOOL_MEMBERS: ActorName[] = [
	"parent",
	"guardian",
	"child",
	"sibling",
	"otherParent",
	"admin",
	"teacher",
	"otherGradeTeacher",
	"clerk",
	"librarian",
	"officer",
]

async function isAllowed(request: Promise<unknown>) {
	try {
		await request
		return true
	} catch (error) {
		if ((error as { code?: string }).code === "permission-denied") return false
		throw error
	}
}

/** Sets up the actors for one test file. Each `list…` function returns the allowed actors in the order of ACTORS. */
export function createRulesFixture() {
	const clientsByActor = new Map<ActorName, Firestore>()
	let environment: RulesTestEnvironment

	function seedDocuments(documentsByPath: Record<string, object>) {
		return environment.withSecurityRulesDisabled(async (context) => {
			const firestore = context.firestore()
			await Promise.all(Object.entries(documentsByPath).map(([path, data]) => firestore.doc(path).set(data)))
		})
	}

	async function listAllowedActors(sendRequest: (firestore: Firestore) => Promise<unknown>) {
		const results = await Promise.all(
			[...clientsByActor].map(async ([name, firestore]) =>
				(await isAllowed(sendRequest(firestore))) ? [name] : [],
			),
		)
		return results.flat()
	}

	beforeAll(async () => {
		setLogLevel("silent")
		const address = getEnvironmentAddress()
		environment = await initializeTestEnvironment({
			projectId: getRulesProjectId(
				process.env.RULES_PROJECT_ID ?? `demo-${randomUUID()}`,
				String(expect.getState().testPath),
			),
			firestore: {
				host: address.host,
				port: getPort(address, "firestore"),
				rules: readFileSync("firestore.rules", "utf8"),
			},
		})
		const profilesByPath: Record<string, User> = {}
		for (const [id, { profile, staleClaims }] of Object.entries<Actor>(ACTORS)) {
			const user = buildUser({
				id,
				name: id,
				locale: "en",
				createdAt: "2027-01-01T00:00:00.000Z",
				...profile,
			})
			const claims = { ...getClaims(user), sessionVersion: user.sessionVersion, ...staleClaims }
			profilesByPath[`users/${id}`] = user
			clientsByActor.set(
				id as ActorName,
				environment.authenticatedContext(id, claims).firestore() as unknown as Firestore,
			)
		}
		clientsByActor.set("anonymous", environment.unauthenticatedContext().firestore() as unknown as Firestore)
		await seedDocuments(profilesByPath)
	})

	afterAll(() => environment.cleanup())

	return {
		seedDocuments,
		listAllowedActors,
		/** Stores `data` at `path` and returns who can get it. */
		async listReaders(path: string, data: object) {
			await seedDocuments({ [path]: data })
			return listAllowedActors((firestore) => getDoc(doc(firestore, path)))
		},
		listQueryReaders: (source: UntypedQuery) =>
			listAllowedActors((firestore) =>
				getDocs(
					query(
						collection(firestore, source.collection.name),
						...getActiveFilters(source).map((filter) => where(...filter)),
						limit(source.limit),
					),
				),
			),
		/** Stores `data` at `path` and returns who can create a document with the same data, update it or delete it. */
		async listWriters(path: string, data: object) {
			await seedDocuments({ [path]: data })
			const creators = await listAllowedActors((firestore) =>
				setDoc(doc(firestore, `${path}-${randomUUID()}`), data),
			)
			const updaters = await listAllowedActors((firestore) =>
				updateDoc(doc(firestore, path), { id: "changed" }),
			)
			const deleters = await listAllowedActors((firestore) => deleteDoc(doc(firestore, path)))
			return [...new Set([...creators, ...updaters, ...deleters])]
		},
	}
}
