rules_version = '2';

// docs/data-model.md describes the documents. The limits equal LIMITS in @podmoga/domain.
// Whatever no rule allows is denied: the server-only collections have no rule.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isActiveUser(userId) {
      let user = getUser(userId);
      return !user.blocked && !user.deleting;
    }

    // An ID token outlives a block or a deletion by up to an hour, so the account is looked up.
    function isSignedIn() {
      return request.auth != null && isActiveUser(request.auth.uid);
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasRole(role) {
      return isSignedIn() && role in getUser(request.auth.uid).roles;
    }

    // The stored role makes a revocation immediate; the claim alone would not.
    function isModerator() {
      return hasRole('moderator') && request.auth.token.get('moderator', false) == true;
    }

    // Lets a user learn that a document such as {vacancyId}_{uid} does not exist yet.
    function isOwnMissingDocument(documentId) {
      return isSignedIn() && resource == null && request.auth.uid in documentId.split('_');
    }

    function hasBlocked(userId, otherUserId) {
      let listPath = /databases/$(database)/documents/users/$(userId)/lists/blockedUsers;
      return exists(listPath) && otherUserId in get(listPath).data.userIds;
    }

    // Values

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function hasText(value, minLength) {
      return value.trim().size() >= minLength;
    }

    function isIntegerOrNull(value, min, max) {
      return value == null || (value is int && value >= min && value <= max);
    }

    function isAmountOrNull(value) {
      return isIntegerOrNull(value, 1, 10000000);
    }

    // The app cannot format a date such as February 30, and every reader of the listing formats it.
    function isDateOrNull(value) {
      return value == null || (value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10])
        && int(value[5:7]) >= 1 && int(value[5:7]) <= 12);
    }

    function isEnumList(value, allowedValues) {
      return value is list && value.hasOnly(allowedValues) && value.size() == value.toSet().size();
    }

    // Rules have no loops. Only a list of single-line strings survives a join and a split.
    function isStringList(value, maxCount, itemPattern) {
      return value is list && value.size() <= maxCount && (value.size() == 0 || (
        value.join('\n').split('\n') == value
        && (value.join('\n') + '\n').matches('(' + itemPattern + '\n)+')
      ));
    }

    function isIdList(value, maxCount) {
      return isStringList(value, maxCount, '[A-Za-z0-9_-]{1,128}');
    }

    // Listings

    function getCategories() {
      return ['nanny', 'cleaning', 'tutor', 'carer', 'housekeeper', 'cook', 'driver', 'other'];
    }

    function getSchedules() {
      return ['full_time', 'part_time', 'shifts', 'rotation', 'side_job', 'temporary'];
    }

    function getListingKeys() {
      return ['cityId', 'currency', 'lat', 'lng', 'geohash', 'geohash3', 'geohash4', 'hasAddress',
        'updatedAt'];
    }

    function isRoundedCoordinate(value, maxDegrees) {
      return value is number && math.abs(value) <= maxDegrees
        && math.round(value * 1000) / 1000.0 == value;
    }

    function hasValidPin(data) {
      return isRoundedCoordinate(data.lat, 90) && isRoundedCoordinate(data.lng, 180)
        && data.geohash.matches('[0-9b-hjkmnp-z]{9}')
        && data.geohash3 == data.geohash[0:3] && data.geohash4 == data.geohash[0:4];
    }

    function hasNoPin(data) {
      return [data.lat, data.lng, data.geohash, data.geohash3, data.geohash4]
        == [null, null, null, null, null];
    }

    function isValidListing(data) {
      return data.currency == get(/databases/$(database)/documents/cities/$(data.cityId)).data.currency
        && (hasNoPin(data) || hasValidPin(data))
        && data.hasAddress is bool
        && data.updatedAt == request.time;
    }

    function hasLocation(data) {
      return data.lat != null || data.hasAddress;
    }

    function isVisibleProfile(data) {
      return data.published == true && data.hidden == false;
    }

    function isBoundedQuery() {
      return request.query.limit <= 1000;
    }

    // Accounts

    match /users/{userId} {
      function hasValidNotificationSettings(settings) {
        return hasExactKeys(settings,
            ['messages', 'responses', 'interviews', 'vacancies', 'savedSearches', 'account'])
          && settings.values().hasOnly([true, false]);
      }

      function isValidUser(data) {
        return (data.displayName == resource.data.displayName
            || (isText(data.displayName, 60) && hasText(data.displayName, 1)))
          && (data.cityId == resource.data.cityId
            || exists(/databases/$(database)/documents/cities/$(data.cityId)))
          && data.showPhone is bool
          && data.language in ['ru', 'en']
          && hasValidNotificationSettings(data.notificationSettings);
      }

      // A blocked owner may read this one document, so that the app can say why it signs out.
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isModerator();
      allow update: if isOwner(userId)
        && changesOnly(['displayName', 'cityId', 'showPhone', 'language', 'notificationSettings'])
        && isValidUser(request.resource.data);

      match /addresses/{addressId} {
        function isOwnListingAddress() {
          return addressId == 'profile'
            || get(/databases/$(database)/documents/vacancies/$(addressId)).data.employerId == userId;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isOwnListingAddress()
          && hasExactKeys(request.resource.data, ['text'])
          && isText(request.resource.data.text, 200);
      }

      match /lists/{listId} {
        allow read: if isOwner(userId);
      }

      match /lists/favorites {
        allow create, update: if isOwner(userId)
          && request.resource.data.keys().hasOnly(['workerIds', 'vacancyIds'])
          && isIdList(request.resource.data.get('workerIds', []), 200)
          && isIdList(request.resource.data.get('vacancyIds', []), 200);
      }

      match /lists/blockedUsers {
        allow create, update: if isOwner(userId)
          && hasExactKeys(request.resource.data, ['userIds'])
          && isIdList(request.resource.data.userIds, 500);
      }

      match /savedSearches/{savedSearchId} {
        allow read, delete: if isOwner(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId) && changesOnly(['read'])
          && request.resource.data.read is bool;
      }
    }

    match /publicUsers/{userId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 30;
    }

    match /deviceTokens/{tokenId} {
      function isTokenOwner() {
        return isOwner(tokenId.split('_')[0]);
      }

      function isValidToken(data) {
        return hasExactKeys(data, ['userId', 'token', 'platform', 'updatedAt'])
          && data.userId == request.auth.uid
          && isText(data.token, 4096) && hasText(data.token, 1)
          && data.platform in ['ios', 'android']
          && data.updatedAt == request.time;
      }

      allow get, delete: if isTokenOwner();
      allow create, update: if isTokenOwner() && isValidToken(request.resource.data);
    }

    match /cities/{cityId} {
      allow read: if isSignedIn();
    }

    match /payGuides/{payGuideId} {
      allow get: if isSignedIn();
    }

    // Worker profiles

    match /workerProfiles/{userId} {
      function getProfileKeys() {
        return getListingKeys().concat(['birthYear', 'categories', 'skills', 'tutorSubjects',
          'schedules', 'languages', 'childAgeGroups', 'availability', 'availableFrom', 'hourlyRate',
          'experienceYears', 'education', 'hobbies', 'hasLicence', 'citizenship', 'about',
          'published']);
      }

      function isValidProfile(data) {
        return isIntegerOrNull(data.birthYear, request.time.year() - 100, request.time.year() - 18)
          && isEnumList(data.categories, getCategories())
          && isStringList(data.skills, 20, '.{1,40}')
          && isEnumList(data.tutorSubjects, ['primary_school', 'maths', 'physics', 'english',
            'exam_preparation', 'russian', 'kazakh', 'chemistry', 'music'])
          && isEnumList(data.schedules, getSchedules())
          && isEnumList(data.languages, ['ru', 'kk', 'en', 'uz', 'ky', 'tg', 'hy', 'tt', 'de', 'fr'])
          && isEnumList(data.childAgeGroups, ['infant', 'toddler', 'preschool', 'school'])
          && data.availability in ['looking', 'side_jobs', 'not_looking']
          && isDateOrNull(data.availableFrom)
          && isAmountOrNull(data.hourlyRate)
          && isIntegerOrNull(data.experienceYears, 0, 70)
          && isText(data.education, 500)
          && isText(data.hobbies, 300)
          && isText(data.citizenship, 60)
          && isText(data.about, 2000)
          && data.hasLicence is bool
          && data.published is bool;
      }

      function isCompleteProfile(data) {
        return data.photoUrl != null && data.birthYear != null && data.categories.size() > 0
          && hasLocation(data);
      }

      allow get: if isOwner(userId) || (isSignedIn() && isVisibleProfile(resource.data));
      allow list: if isSignedIn() && isBoundedQuery() && isVisibleProfile(resource.data);
      allow update: if hasRole('worker') && request.auth.uid == userId
        && changesOnly(getProfileKeys())
        && isValidListing(request.resource.data)
        && isValidProfile(request.resource.data)
        && (!request.resource.data.published || isCompleteProfile(request.resource.data));
    }

    match /certificates/{certificateId} {
      allow read: if isOwner(resource.data.userId) || (isSignedIn() && isVisibleProfile(
        get(/databases/$(database)/documents/workerProfiles/$(resource.data.userId)).data));
      allow update: if isOwner(resource.data.userId) && changesOnly(['title'])
        && isText(request.resource.data.title, 100) && hasText(request.resource.data.title, 1);
      allow delete: if isOwner(resource.data.userId);
    }

    // Vacancies and responses

    match /vacancies/{vacancyId} {
      function getVacancyKeys() {
        return getListingKeys().concat(['title', 'category', 'description', 'schedule', 'budget',
          'budgetUnit', 'startDate', 'urgent']);
      }

      function isValidVacancy(data) {
        return isValidListing(data)
          && isText(data.title, 100)
          && (data.category == null || data.category in getCategories())
          && isText(data.description, 3000)
          && (data.schedule == null || data.schedule in getSchedules())
          && isAmountOrNull(data.budget)
          && data.budgetUnit in ['hour', 'shift', 'day', 'month']
          && isDateOrNull(data.startDate)
          && data.urgent is bool;
      }

      function isCompleteVacancy(data) {
        return hasText(data.title, 1) && data.category != null && hasText(data.description, 30)
          && data.budget != null && hasLocation(data);
      }

      function isVisibleVacancy() {
        return resource.data.status == 'published' && resource.data.hidden == false;
      }

      function hasResponded() {
        return exists(/databases/$(database)/documents/responses/$(vacancyId + '_' + request.auth.uid));
      }

      allow get: if isSignedIn() && (resource == null || resource.data.employerId == request.auth.uid
        || isVisibleVacancy() || (!resource.data.hidden && hasResponded()));
      allow list: if isSignedIn() && isBoundedQuery()
        && (resource.data.employerId == request.auth.uid || isVisibleVacancy());
      allow update: if isOwner(resource.data.employerId)
        && changesOnly(getVacancyKeys())
        && isValidVacancy(request.resource.data)
        && (resource.data.status == 'draft' || isCompleteVacancy(request.resource.data));
    }

    match /responses/{responseId} {
      allow get: if isOwnMissingDocument(responseId);
      allow read: if isOwner(resource.data.workerId) || isOwner(resource.data.employerId);
    }

    // Chat

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isParticipant() {
        return isSignedIn() && request.auth.uid in getConversation().participantIds;
      }

      function isContactAllowed(conversation) {
        return isActiveUser(conversation.employerId) && isActiveUser(conversation.workerId)
          && !hasBlocked(conversation.employerId, conversation.workerId)
          && !hasBlocked(conversation.workerId, conversation.employerId);
      }

      // A query proves membership only through the field that it filters by, so each one is named.
      allow get: if isOwnMissingDocument(conversationId);
      allow read: if isSignedIn() && (request.auth.uid in resource.data.participantIds
        || request.auth.uid in resource.data.visibleTo || request.auth.uid in resource.data.unreadBy
        || request.auth.uid == resource.data.employerId);

      match /messages/{messageId} {
        function isNewTextMessage(data) {
          return messageId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
            && isText(data.text, 4000) && hasText(data.text, 1)
            && data == {
              'senderId': request.auth.uid, 'kind': 'text', 'text': data.text,
              'clientId': messageId, 'sentAt': request.time,
              'readAt': null, 'hidden': false, 'hiddenReasons': []
            };
        }

        // Rules cannot count writes: publishMessageChange counts them and sets this field.
        function isSenderPaused() {
          return getUser(request.auth.uid).get('messagesPausedUntil', request.time) > request.time;
        }

        allow read: if isParticipant();
        allow create: if isParticipant() && !isSenderPaused() && isContactAllowed(getConversation())
          && isNewTextMessage(request.resource.data);
      }
    }

    match /interviews/{interviewId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.participantIds;
    }

    // Trust

    match /reviews/{reviewId} {
      function isValidReview(data) {
        return data.rating is int && data.rating >= 1 && data.rating <= 5
          && isText(data.text, 2000) && hasText(data.text, 20);
      }

      function isNewReview(data) {
        return reviewId == data.workerId + '_' + request.auth.uid && data == {
          'authorId': request.auth.uid, 'workerId': data.workerId,
          'rating': data.rating, 'text': data.text, 'createdAt': request.time,
          'reply': null, 'replyAt': null, 'hadInterview': false, 'wasHired': false,
          'hidden': false, 'hiddenReasons': []
        };
      }

      // A worker's block list is not consulted: blocking must not prevent a review.
      function canReviewWorker(workerId) {
        let conversationId = request.auth.uid + '_' + workerId;
        return isActiveUser(workerId)
          && get(/databases/$(database)/documents/conversations/$(conversationId)).data.lastMessageAt != null;
      }

      allow get: if isOwnMissingDocument(reviewId);
      allow read: if isSignedIn()
        && (resource.data.hidden == false || resource.data.authorId == request.auth.uid);
      allow create: if isSignedIn() && isNewReview(request.resource.data)
        && isValidReview(request.resource.data) && canReviewWorker(request.resource.data.workerId);
      allow update: if isOwner(resource.data.authorId) && changesOnly(['rating', 'text'])
        && isValidReview(request.resource.data)
        && request.time < resource.data.createdAt + duration.value(7, 'd');
    }

    match /verifications/{verificationId} {
      allow get: if isOwnMissingDocument(verificationId);
      allow read: if isOwner(resource.data.userId) || isModerator();
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    match /moderationCases/{caseId} {
      allow read: if isModerator();
    }

    match /auditLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
