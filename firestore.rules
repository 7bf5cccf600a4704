// Generated from rules/ by `npm run build:firestore`. Do not edit.
rules_version = '2';

service cloud.firestore {
    match /databases/{database}/documents {
        // ---- rules/attendance.rules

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

        // ---- rules/common.rules

        // Every decision reads the caller's membership. Token claims would stay stale after a removal.
        function getMembership(institutionId) {
            return get(/databases/$(database)/documents/institutions/$(institutionId)/memberships/$(request.auth.uid)).data;
        }

        function isUser(userId) {
            return request.auth != null && request.auth.uid == userId;
        }

        function isMember(institutionId) {
            return request.auth != null && getMembership(institutionId).status == 'active';
        }

        function isAdmin(institutionId) {
            return isMember(institutionId) && getMembership(institutionId).role == 'admin';
        }

        function isStaff(institutionId) {
            return isMember(institutionId) && getMembership(institutionId).role in ['teacher', 'admin'];
        }

        function teachesClass(institutionId, classId) {
            return isMember(institutionId) && classId in getMembership(institutionId).classIds;
        }

        function teachesStudent(institutionId, studentId) {
            return isMember(institutionId) && studentId in getMembership(institutionId).pupilIds;
        }

        function holdsStudent(institutionId, studentId) {
            return isMember(institutionId) && studentId in getMembership(institutionId).studentIds;
        }

        function managesClass(institutionId, classId) {
            return isAdmin(institutionId) || teachesClass(institutionId, classId);
        }

        function canReadStudent(institutionId, studentId) {
            return isAdmin(institutionId) || teachesStudent(institutionId, studentId) || holdsStudent(institutionId, studentId);
        }

        // The next two decide from the stored document. An administrator's query need not filter by the field.
        function canReadClassDocument(institutionId) {
            return isAdmin(institutionId) || teachesClass(institutionId, resource.data.classId);
        }

        function canReadStudentDocument(institutionId) {
            return isAdmin(institutionId) || canReadStudent(institutionId, resource.data.studentId);
        }

        function hasFields(data, requiredFields, optionalFields) {
            return data.keys().hasAll(requiredFields) && data.keys().hasOnly(requiredFields.concat(optionalFields));
        }

        function isText(value, minLength, maxLength) {
            return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
        }

        function isIntegerBetween(value, minimum, maximum) {
            return value is int && value >= minimum && value <= maximum;
        }

        // No underscore, because composite document ids join their parts with one.
        function isId(value) {
            return value is string && value.matches('[A-Za-z0-9-]{1,128}');
        }

        // ---- rules/notifications.rules

        match /institutions/{institutionId}/notices/{noticeId} {
            allow read: if isMember(institutionId) && resource.data.audience in getMembership(institutionId).audiences;
        }

        // ---- rules/people.rules

        match /users/{userId} {
            allow get, delete: if isUser(userId);
            allow create, update: if isUser(userId) && isValidUser(request.resource.data);

            function isValidUser(data) {
                return hasFields(data, ['email', 'displayName', 'createdAt'], [])
                    && isText(data.email, 1, 254)
                    && isText(data.displayName, 1, 80)
                    && data.createdAt is timestamp;
            }
        }

        match /invites/{code} {
            allow read: if isAdmin(resource.data.institutionId);
        }

        match /{path=**}/memberships/{userId} {
            allow list: if isUser(resource.data.userId);
        }

        match /institutions/{institutionId} {
            allow get: if isMember(institutionId);

            match /memberships/{userId} {
                allow get: if isUser(userId);
                allow read: if isAdmin(institutionId);
            }

            match /students/{studentId} {
                allow get: if canReadStudent(institutionId, studentId);
                allow list: if canReadStudentDocument(institutionId);
            }

            match /classes/{classId} {
                allow get: if managesClass(institutionId, classId);
                allow list: if isAdmin(institutionId);
            }
        }

        // ---- rules/progress.rules

        match /institutions/{institutionId} {
            match /progress/{studentId} {
                allow get: if canReadStudent(institutionId, studentId);
                allow list: if canReadStudentDocument(institutionId);
            }

            match /pointsEvents/{eventId} {
                allow get: if canReadStudent(institutionId, eventId.split('_')[0]);
                allow list: if canReadStudentDocument(institutionId);
            }

            match /badges/{badgeId} {
                allow get: if canReadStudent(institutionId, badgeId.split('_')[0]);
                allow list: if canReadStudentDocument(institutionId);
            }

            match /classMonths/{classMonthId} {
                allow get: if managesClass(institutionId, classMonthId.split('_')[0]);
                allow list: if canReadClassDocument(institutionId);
            }
        }

        // ---- rules/timetable.rules

        match /institutions/{institutionId}/prayerTimes/{month} {
            allow read: if isMember(institutionId);
        }
    }
}
