// /qrTokens and /cards have no rule, so no client can read or write them.
match /institutions/{institutionId} {
    match /sessions/{sessionId} {
        allow read: if canReadClassDocument(institutionId);
        // The app listens to a session before its outbox has created it.
        allow get: if resource == null && isStaff(institutionId);
        allow create: if managesClass(institutionId, request.resource.data.classId)
            && isValidSession(request.resource.data);

        function isValidSession(data) {
            return isId(sessionId)
                && hasFields(data, ['classId', 'startedBy', 'startedAt', 'lateAfterMin', 'state'], [])
                && isId(data.classId)
                && isUser(data.startedBy)
                && data.startedAt is timestamp
                && data.startedAt >= timestamp.date(2000, 1, 1)
                && data.startedAt <= request.time
                && isIntegerBetween(data.lateAfterMin, 0, 120)
                && data.state == 'open';
        }
    }

    match /marks/{markId} {
        allow read: if canReadClassDocument(institutionId);
        allow get: if resource == null && isStaff(institutionId);
        allow create: if managesClass(institutionId, request.resource.data.classId)
            && isValidMark(request.resource.data);

        function isValidMark(data) {
            return hasFields(
                    data,
                    ['sessionId', 'classId', 'studentId', 'status', 'markedBy', 'markedAt'],
                    ['reason', 'isBulk', 'undoneMarkId']
                )
                && markId.size() <= 128
                && isId(data.sessionId)
                && isId(data.classId)
                && isId(data.studentId)
                && data.status in ['unmarked', 'present', 'late', 'absent', 'excused']
                && isUser(data.markedBy)
                && data.markedAt == request.time
                && isText(data.get('reason', ''), 0, 200)
                && data.get('isBulk', false) is bool
                && isText(data.get('undoneMarkId', ''), 0, 128);
        }
    }

    match /attendance/{attendanceId} {
        allow read: if canReadClassDocument(institutionId) || holdsStudent(institutionId, resource.data.studentId);
        allow get: if resource == null && canReadStudent(institutionId, attendanceId.split('_')[1]);
    }
}
