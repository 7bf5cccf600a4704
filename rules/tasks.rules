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
