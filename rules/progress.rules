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
