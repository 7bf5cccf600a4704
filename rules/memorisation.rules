match /institutions/{institutionId} {
    match /verseProgress/{verseProgressId} {
        allow get: if canReadStudent(institutionId, verseProgressId.split('_')[0]);
        allow list: if canReadStudentDocument(institutionId);
        allow create: if isValidClaim(request.resource.data)
            && hasFields(
                request.resource.data,
                ['studentId', 'surah', 'claims', 'updatedAt'],
                ['claimId', 'seenReturnTime']
            );
        allow update: if isValidClaim(request.resource.data)
            && request.resource.data.diff(resource.data).affectedKeys()
                .hasOnly(['claims', 'updatedAt', 'claimId', 'seenReturnTime']);

        function isValidClaim(data) {
            return holdsStudent(institutionId, data.studentId)
                && isIntegerBetween(data.surah, 1, 114)
                && verseProgressId == data.studentId + '_' + string(data.surah)
                && data.claims is map
                && data.claims.keys().hasOnly(listVerseKeys(data.surah))
                && data.claims.values().hasOnly(['not_started', 'learning', 'self_marked'])
                && data.updatedAt == request.time
                && isText(data.get('claimId', ''), 0, 128)
                // A claim made before the latest return must not re-open the returned verses.
                && data.get('seenReturnTime', 0) == data.get('lastReturnTime', 0);
        }
    }

    match /memorisationSummaries/{studentId} {
        allow get: if canReadStudent(institutionId, studentId);
        allow list: if canReadStudentDocument(institutionId);
    }

    match /hearings/{hearingId} {
        allow read: if canReadStudentDocument(institutionId);
    }
}
