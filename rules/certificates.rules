		// Certificates

		// A family's own achievements and monthly reports have no schoolId, so no staff member matches them.
		match /certificates/{certificateId} {
			allow read: if isChildOrFamilyAdult(resource.data) || canManageGrade(resource.data);
		}

		// The child's document decides, so that a family can listen before the summary exists.
		match /certificateSummaries/{childId} {
			allow get: if isUser(childId)
				|| isFamilyAdult(get(/databases/$(database)/documents/children/$(childId)).data.familyId);
		}

		match /certificateBatches/{batchId} {
			allow read: if canManageGrade(resource.data);
		}
