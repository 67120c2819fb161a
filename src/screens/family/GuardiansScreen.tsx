import { type Invitation, queryFamilyGuardians, queryFamilyInvitations, type User } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { GuardianRow } from "../../components/family/GuardianRow"
import { InvitationRow } from "../../components/family/InvitationRow"
import { InvitationSheet } from "../../components/family/InvitationSheet"
import { InviteGuardianSheet } from "../../components/family/InviteGuardianSheet"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { Notice } from "../../components/ui/Notice"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

type ListProps = {
	guardians: User[]
	invitations: Invitation[]
	onOpenInvitation: (email: string) => void
}

function GuardianList({ guardians, invitations, onOpenInvitation }: ListProps): ReactElement {
	const { t } = useLocale()
	if (guardians.length === 0 && invitations.length === 0) {
		return (
			<EmptyState
				illustration="handshake"
				satellites={["automobile", "checkMarkButton", "speechBalloon"]}
				title={t("family.guardians.emptyTitle")}
				message={t("family.guardians.explanation")}
			/>
		)
	}
	return (
		<>
			<Notice icon="shield-checkmark" message={t("family.guardians.explanation")} />
			{guardians.length > 0 && (
				<RowGroup>
					{guardians.map((guardian) => (
						<GuardianRow key={guardian.id} guardian={guardian} />
					))}
				</RowGroup>
			)}
			{invitations.length > 0 && (
				<>
					<SectionHeader title={t("family.invitation.sectionTitle")} />
					<RowGroup>
						{invitations.map((invitation) => (
							<InvitationRow key={invitation.id} invitation={invitation} onOpen={onOpenInvitation} />
						))}
					</RowGroup>
				</>
			)}
		</>
	)
}

export function GuardiansScreen(): ReactElement {
	const { t } = useLocale()
	const { familyId } = useFamilyUser()
	const result = combineResults({
		guardians: useLiveQuery(queryFamilyGuardians(familyId)),
		invitations: useLiveQuery(queryFamilyInvitations(familyId)),
	})
	const [isInviting, setIsInviting] = useState(false)
	const [selectedEmail, setSelectedEmail] = useState<string | null>(null)
	// Taken from the live list, so that the sheet shows a renewed code and closes once the code is used.
	const selectedInvitation = result.data?.invitations.find(({ email }) => email === selectedEmail)

	function openNewInvitation({ email }: Invitation): void {
		setIsInviting(false)
		setSelectedEmail(email)
	}

	return (
		<Screen
			title={t("family.guardians.title")}
			footer={
				<Button label={t("family.guardians.invite")} icon="person-add" onPress={() => setIsInviting(true)} />
			}
		>
			<QueryView result={result}>
				{(members) => <GuardianList {...members} onOpenInvitation={setSelectedEmail} />}
			</QueryView>
			{isInviting && (
				<InviteGuardianSheet onCreate={openNewInvitation} onClose={() => setIsInviting(false)} />
			)}
			{selectedInvitation && (
				<InvitationSheet invitation={selectedInvitation} onClose={() => setSelectedEmail(null)} />
			)}
		</Screen>
	)
}
