// Generated from rules/ by `npm run build:firestore`. Do not edit.
rules_version = '2';

service cloud.firestore {
    match /databases/{database}/documents {
        // ---- rules/announcements.rules

        match /institutions/{institutionId}/announcements/{announcementId} {
            // A withdrawn announcement reads as missing, not as denied.
            allow get: if isMember(institutionId) && resource == null;
            allow read: if isAdmin(institutionId) || isInAudience(institutionId);
            allow create: if isId(announcementId) && canPublish(request.resource.data) && isValidAnnouncement(request.resource.data);
            allow update: if canPublish(resource.data) && isValidEdit(request.resource.data);
            allow delete: if isStaff(institutionId) && isUser(resource.data.authorId);

            function canPublish(data) {
                return isUser(data.authorId) && managesClass(institutionId, data.get('classId', null));
            }

            function hasValidText(data) {
                return isText(data.title, 1, 120) && isText(data.body, 1, 4000);
            }

            function isValidAnnouncement(data) {
                let classId = data.get('classId', null);
                let audience = classId == null ? 'all' : 'c:' + classId;
                return hasFields(data, ['title', 'body', 'authorId', 'publishedAt'], ['institutionId', 'classId', 'audience'])
                    && hasValidText(data)
                    && data.publishedAt == request.time
                    && (classId == null || isId(classId))
                    && data.get('audience', audience) == audience
                    && data.get('institutionId', institutionId) == institutionId;
            }

            function isValidEdit(data) {
                return data.diff(resource.data).affectedKeys().hasOnly(['title', 'body', 'editedAt'])
                    && hasValidText(data)
                    && data.get('editedAt', request.time) == request.time;
            }
        }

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

        // ---- rules/memorisation.rules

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

        // ---- rules/notifications.rules

        function isInAudience(institutionId) {
            return isMember(institutionId) && resource.data.audience in getMembership(institutionId).audiences;
        }

        match /institutions/{institutionId}/notices/{noticeId} {
            allow read: if isInAudience(institutionId);
        }

        match /users/{userId}/notificationPrefs/{preferencesId} {
            allow get, delete: if isUser(userId);
            allow create, update: if isUser(userId) && preferencesId == 'default' && areValidPreferences(request.resource.data);

            function isOptionalClockTime(value) {
                return value == null || (value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'));
            }

            // Every field is optional, because the app writes only those that the person changes.
            function areValidPreferences(data) {
                return hasFields(data, [], ['userId', 'prayer', 'prayerOffsetMin', 'due24h', 'due1h', 'announcements', 'remMorning', 'remEvening', 'changedAt'])
                    && data.get('userId', userId) == userId
                    && data.get('prayer', false) is bool
                    && isIntegerBetween(data.get('prayerOffsetMin', 0), 0, 30)
                    && data.get('due24h', false) is bool
                    && data.get('due1h', false) is bool
                    && data.get('announcements', false) is bool
                    && isOptionalClockTime(data.get('remMorning', null))
                    && isOptionalClockTime(data.get('remEvening', null))
                    && data.get('changedAt', request.time) is timestamp;
            }
        }

        match /users/{userId}/devices/{deviceId} {
            allow read, delete: if isUser(userId);
            allow create, update: if isUser(userId) && isId(deviceId) && isValidDevice(request.resource.data);

            function isValidDevice(data) {
                return hasFields(data, ['userId', 'platform'], ['pushToken'])
                    && data.userId == userId
                    && data.platform in ['ios', 'android', 'web']
                    && isText(data.get('pushToken', ''), 0, 4096);
            }
        }

        // ---- rules/paths.rules

        match /institutions/{institutionId} {
            match /paths/{pathId} {
                allow read: if isStaff(institutionId);
                allow create: if isPathAuthor(request.resource.data) && isId(pathId) && isValidPath(request.resource.data);
                allow update: if isPathAuthor(resource.data)
                    && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['title', 'steps'])
                    && isValidPath(request.resource.data);
                allow delete: if isPathAuthor(resource.data);

                function isPathAuthor(data) {
                    return isStaff(institutionId) && isUser(data.createdBy);
                }

                // Rules have no loops, so the server validates each step before it releases one.
                function isValidPath(data) {
                    return hasFields(data, ['title', 'steps', 'createdBy', 'createdAt'], [])
                        && isText(data.title, 1, 120)
                        && data.steps is list
                        && isIntegerBetween(data.steps.size(), 1, 40)
                        && data.createdAt is timestamp;
                }
            }

            match /pathEnrolments/{enrolmentId} {
                allow read: if canReadClassDocument(institutionId) || canReadStudentDocument(institutionId);
                allow get: if resource == null && canReadStudent(institutionId, enrolmentId.split('_')[1]);
            }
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

        // ---- rules/quran.generated.rules

        // Generated by `npm run build:quran`. Do not edit.
        // The surah's verse numbers as strings. Split text stays well within a request's 1,000 expressions.
        function listVerseKeys(surah) {
            let verseCounts = '7,286,200,176,120,165,206,75,129,109,123,111,43,52,99,128,111,110,98,135,112,78,118,64,77,227,93,88,69,60,34,30,73,54,45,83,182,88,75,85,54,53,89,59,37,35,38,29,18,45,60,49,62,55,78,96,29,22,24,13,14,11,11,18,12,12,30,52,52,44,28,28,20,56,40,31,50,40,46,42,29,19,36,25,22,17,19,26,30,20,15,21,11,8,8,19,5,8,8,11,11,8,3,9,5,4,7,3,6,3,5,4,5,6'.split(',');
            let verseKeys = '1,2,3,4,5,6,7,8,9,10,11,12,13,14,15,16,17,18,19,20,21,22,23,24,25,26,27,28,29,30,31,32,33,34,35,36,37,38,39,40,41,42,43,44,45,46,47,48,49,50,51,52,53,54,55,56,57,58,59,60,61,62,63,64,65,66,67,68,69,70,71,72,73,74,75,76,77,78,79,80,81,82,83,84,85,86,87,88,89,90,91,92,93,94,95,96,97,98,99,100,101,102,103,104,105,106,107,108,109,110,111,112,113,114,115,116,117,118,119,120,121,122,123,124,125,126,127,128,129,130,131,132,133,134,135,136,137,138,139,140,141,142,143,144,145,146,147,148,149,150,151,152,153,154,155,156,157,158,159,160,161,162,163,164,165,166,167,168,169,170,171,172,173,174,175,176,177,178,179,180,181,182,183,184,185,186,187,188,189,190,191,192,193,194,195,196,197,198,199,200,201,202,203,204,205,206,207,208,209,210,211,212,213,214,215,216,217,218,219,220,221,222,223,224,225,226,227,228,229,230,231,232,233,234,235,236,237,238,239,240,241,242,243,244,245,246,247,248,249,250,251,252,253,254,255,256,257,258,259,260,261,262,263,264,265,266,267,268,269,270,271,272,273,274,275,276,277,278,279,280,281,282,283,284,285,286'.split(',');
            return verseKeys[0:int(verseCounts[surah - 1])];
        }

        // ---- rules/remembrance.rules

        // Worship is private: only the holder reads counts, and no staff role does.
        match /institutions/{institutionId}/remembranceCounts/{countsId} {
            allow get: if holdsStudent(institutionId, countsId.split('_')[0]);
            allow list: if holdsStudent(institutionId, resource.data.studentId);
            allow create: if isOwnCounts(request.resource.data);
            allow update: if isOwnCounts(request.resource.data)
                && request.resource.data.get('counts', {}).keys().hasAll(resource.data.get('counts', {}).keys());

            function isOwnCounts(data) {
                return hasFields(data, ['studentId', 'date'], ['counts', 'partialCounts'])
                    && holdsStudent(institutionId, data.studentId)
                    && data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
                    && countsId == data.studentId + '_' + data.date
                    && isCountMap(data.get('counts', {}))
                    && isCountMap(data.get('partialCounts', {}));
            }

            // Rules have no loops, so the entries are bounded by their total length.
            function isCountMap(value) {
                return value is map
                    && value.size() <= 300
                    && value.keys().join('').size() <= 12000
                    && value.values().join('').matches('[0-9]{0,900}');
            }
        }

        // ---- rules/tasks.rules

        match /institutions/{institutionId} {
            match /tasks/{taskId} {
                allow read: if canReadClassDocument(institutionId);
                allow get: if resource == null && isStaff(institutionId);
                allow create: if managesClass(institutionId, request.resource.data.classId)
                    && isValidNewTask(request.resource.data)
                    && isValidTaskContent(request.resource.data);
                allow update: if isTaskAuthor()
                    && isValidTaskEdit(request.resource.data)
                    && isValidTaskContent(request.resource.data);
                allow delete: if isTaskAuthor();

                function isTaskAuthor() {
                    return isUser(resource.data.createdBy) && managesClass(institutionId, resource.data.classId);
                }

                function getContentFields() {
                    return ['title', 'description', 'type', 'dueAt', 'points'];
                }

                function getOptionalFields() {
                    return ['studentIds', 'passage', 'repeat', 'pathId', 'pathTitle', 'stepOrder', 'closesAt'];
                }

                // Ids that start with "auto-" belong to the server's daily copies and path steps.
                function isValidNewTask(data) {
                    return isId(taskId)
                        && !taskId.matches('auto-.*')
                        && hasFields(data, getContentFields().concat(['classId', 'createdBy', 'createdAt']), getOptionalFields())
                        && isId(data.classId)
                        && isUser(data.createdBy)
                        && isTaskTime(data.createdAt);
                }

                function isValidTaskEdit(data) {
                    return data.diff(resource.data).affectedKeys().hasOnly(getContentFields().concat(getOptionalFields()))
                        && (data.get('repeat', null) == null) == (resource.data.get('repeat', null) == null);
                }

                function isValidTaskContent(data) {
                    return isText(data.title, 1, 120)
                        && isText(data.description, 0, 2000)
                        && data.type in ['reading', 'memorisation', 'written', 'practice']
                        && (data.dueAt == null || isTaskTime(data.dueAt))
                        && isIntegerBetween(data.points, 0, 100)
                        && data.get('closesAt', request.time) is timestamp
                        && (data.get('studentIds', null) == null || isValidStudentList(data.studentIds))
                        && (data.get('passage', null) == null || isValidPassage(data.passage))
                        && (data.get('repeat', null) == null || isValidRepeat(data.repeat))
                        && isValidPathLink(data.get('pathId', null), data.get('pathTitle', null), data.get('stepOrder', null));
                }

                function isTaskTime(value) {
                    return value is timestamp && value.year() >= 2000 && value.year() < 2200;
                }

                function isValidStudentList(studentIds) {
                    return studentIds is list && studentIds.size() >= 1 && studentIds.size() <= 300;
                }

                // The server also checks the verses against the surah's length.
                function isValidPassage(passage) {
                    return passage.keys().hasOnly(['surah', 'fromVerse', 'toVerse'])
                        && isIntegerBetween(passage.surah, 1, 114)
                        && isIntegerBetween(passage.toVerse, 1, 286)
                        && isIntegerBetween(passage.fromVerse, 1, passage.toVerse);
                }

                function isValidRepeat(repeat) {
                    return repeat.keys().hasOnly(['weekdays', 'untilDay', 'dueTime'])
                        && repeat.weekdays is list
                        && repeat.weekdays.size() in [1, 2, 3, 4, 5, 6, 7]
                        && repeat.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7])
                        && repeat.untilDay.matches('2[01][0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
                        && repeat.dueTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
                }

                function isValidPathLink(pathId, pathTitle, stepOrder) {
                    return (pathId == null || isId(pathId))
                        && (pathTitle == null || isText(pathTitle, 1, 120))
                        && (stepOrder == null || isIntegerBetween(stepOrder, 1, 40));
                }
            }

            match /assignments/{assignmentId} {
                allow read: if canReadClassDocument(institutionId) || holdsStudent(institutionId, resource.data.studentId);
                allow get: if resource == null && canReadStudent(institutionId, assignmentId.split('_')[1]);
                allow update: if holdsStudent(institutionId, resource.data.studentId)
                    && isValidStudentUpdate(resource.data, request.resource.data);

                function isValidStudentUpdate(before, after) {
                    return after.diff(before).affectedKeys().hasOnly(['status', 'note', 'updatedAt'])
                        && isAllowedTransition(before.status, after.status)
                        && (after.get('note', null) == null || isText(after.note, 0, 2000))
                        && isValidUpdateTime(before.updatedAt, after.updatedAt);
                }

                function isAllowedTransition(fromStatus, toStatus) {
                    return (toStatus == 'started' && fromStatus == 'assigned')
                        || (toStatus == 'submitted' && fromStatus in ['assigned', 'started', 'returned']);
                }

                // Work handed in offline carries the phone's time, which may not precede the last review.
                function isValidUpdateTime(previousTime, time) {
                    return time == request.time || (time is timestamp && time >= previousTime && time <= request.time);
                }
            }
        }

        // ---- rules/timetable.rules

        match /institutions/{institutionId}/prayerTimes/{month} {
            allow read: if isMember(institutionId);
        }
    }
}
