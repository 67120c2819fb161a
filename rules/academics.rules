		// Academics

		// A record keeps the grade in which it was made, so a student's current teacher is found through `students`.
		function managesStudent(record) {
			let student = get(/databases/$(database)/documents/students/$(record.childId)).data;
			return student.schoolId == record.schoolId && canManageGrade(student);
		}

		function canReadAcademicRecord(record) {
			return isFamilyAdult(record.familyId) || canManageGrade(record) || managesStudent(record);
		}

		match /attendance/{attendanceId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /absenceNotes/{noteId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /behaviourNotes/{noteId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /marks/{markId} {
			allow read: if canReadAcademicRecord(resource.data);
		}

		match /assessments/{assessmentId} {
			allow read: if canManageGrade(resource.data);
		}
