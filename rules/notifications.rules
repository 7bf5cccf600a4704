match /institutions/{institutionId}/notices/{noticeId} {
    allow read: if isMember(institutionId) && resource.data.audience in getMembership(institutionId).audiences;
}
