		// Notifications

		match /notifications/{notificationId} {
			allow read: if isUser(resource.data.userId);
			allow update: if isUser(resource.data.userId)
				&& request.resource.data.diff(resource.data).affectedKeys().hasOnly(["readAt"])
				&& request.resource.data.readAt.matches("\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z");
		}

		match /announcements/{announcementId} {
			allow read: if isSchoolMember(resource.data.schoolId);
		}
