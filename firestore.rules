rules_version = '2';

// Whatever is not allowed here is denied. A client writes only its own profile, private details,
// push tokens, read marks and saved routes. Everything else is written by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Signing out everywhere increments the user's epoch. Revoking a key lists its device's sign-in.
    function isSessionActive(user, token) {
      return token.get('sessionEpoch', 0) == user.sessionEpoch
        && !(token.get('signedInAt', 0) in user.get('revokedSignIns', []));
    }

    // Only the server's custom tokens count.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && isSessionActive(getRecord('users', request.auth.uid), request.auth.token);
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A membership of format version 1 has no `isGuest`.
    function hasMembership(workspaceId, isGuest) {
      let membership = getRecord('memberships', workspaceId + '_' + request.auth.uid);
      return membership.status == 'active' && membership.get('isGuest', false) == isGuest;
    }

    // Never true of a guest.
    function isMember(workspaceId) {
      return isSignedIn() && hasMembership(workspaceId, false);
    }

    function isGuest(workspaceId) {
      return isSignedIn() && hasMembership(workspaceId, true);
    }

    function mayOpen(documentId) {
      let row = getRecord('documents', documentId);
      return isMember(row.workspaceId) && request.auth.uid in row.readerIds;
    }

    function isGuestOf(documentId) {
      let row = getRecord('documents', documentId);
      return isGuest(row.workspaceId) && request.auth.uid in row.guestIds;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    // One non-blank line, with no control character and no bidirectional override.
    function isLine(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength
        && value.matches('[^\\p{Cc}\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}]*');
    }

    match /users/{userId} {
      // An SVG path of straight lines within 600 by 300, which `drawingSchema` also accepts.
      function isDrawing(value) {
        let point = '([0-5]?[0-9]{1,2}|600) ([0-2]?[0-9]{1,2}|300)';
        return value is string && value.size() <= 8000 && value.matches('M' + point + '([ML]' + point + ')+');
      }

      function isValidProfile(user) {
        return changesOnly(['fullName', 'position', 'phone', 'drawing', 'language', 'timeZone', 'emailNoticesEnabled'])
          && (user.fullName == resource.data.fullName || isLine(user.fullName, 120))
          && (user.position == null || isLine(user.position, 120))
          && (user.phone == null || user.phone.matches('[+]?[0-9 ().-]{5,24}'))
          && (!('drawing' in user) || isDrawing(user.drawing))
          && user.language in ['en', 'ru']
          && user.get('timeZone', 'UTC').matches('[A-Za-z0-9_/:+-]{1,64}')
          && user.emailNoticesEnabled is bool;
      }

      function isValidBankDetails(bank) {
        return hasExactly(['userId', 'bankName', 'accountNumber', 'bankCode', 'updatedAt'])
          && isLine(bank.bankName, 200)
          && bank.accountNumber.matches('[0-9]{20}')
          && bank.bankCode.matches('[0-9]{9}');
      }

      function isValidCompanyDetails(company) {
        return hasExactly(['userId', 'legalName', 'taxId', 'address', 'updatedAt'])
          && isLine(company.legalName, 200)
          && company.taxId.matches('[0-9]{10}|[0-9]{12}')
          && isLine(company.address.replace('\\n', ' '), 500);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidProfile(request.resource.data);

      match /private/{section} {
        allow get, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data.userId == userId
          && request.resource.data.updatedAt is int
          && ((section == 'bank' && isValidBankDetails(request.resource.data))
            || (section == 'company' && isValidCompanyDetails(request.resource.data)));
      }
    }

    match /workspaces/{workspaceId} {
      allow get: if isMember(workspaceId);
    }

    match /memberships/{id} {
      allow read: if isUser(resource.data.userId);
      allow read: if isMember(resource.data.workspaceId);
    }

    match /formerMembers/{id} {
      allow read: if isMember(resource.data.workspaceId)
        && getRecord('memberships', resource.data.workspaceId + '_' + request.auth.uid).role == 'admin';
    }

    match /folders/{id} {
      allow read: if isMember(resource.data.workspaceId);
    }

    // `initiatorId`, `pendingIds` and `watcherIds` admit nobody else. Naming them makes the Inbox queries provable.
    match /documents/{id} {
      allow read: if isMember(resource.data.workspaceId)
        && (resource.data.isVisibleToMembers == true
          || request.auth.uid in resource.data.readerIds
          || resource.data.initiatorId == request.auth.uid
          || request.auth.uid in resource.data.pendingIds
          || request.auth.uid in resource.data.watcherIds);
      allow read: if isGuest(resource.data.workspaceId)
        && (request.auth.uid in resource.data.guestIds || request.auth.uid in resource.data.pendingIds);
      // A row of format version 1 is never confidential. A query cannot prove that a field is absent.
      allow get: if isMember(resource.data.workspaceId)
        && !('isVisibleToMembers' in resource.data) && resource.data.status != 'draft';
    }

    match /documentStates/{documentId} {
      allow get: if mayOpen(documentId);
    }

    match /{collection}/{id} {
      allow read: if collection in ['routeSteps', 'participants', 'rounds', 'signatures', 'comments', 'auditEvents', 'filings']
        && mayOpen(resource.data.documentId);
    }

    match /guestViews/{documentId} {
      allow get: if isGuestOf(documentId);
    }

    // These two hold only the current round.
    match /{collection}/{id} {
      allow read: if collection in ['routeSteps', 'participants'] && isGuestOf(resource.data.documentId);
    }

    match /signatures/{id} {
      allow read: if isGuestOf(resource.data.documentId)
        && resource.data.round == getRecord('documents', resource.data.documentId).round;
    }

    match /signingKeys/{id} {
      allow read: if isUser(resource.data.userId);
    }

    // A notice quotes a title and a comment, so it closes with the membership.
    match /notices/{id} {
      function isRecipient() {
        return isUser(resource.data.userId) && isMember(resource.data.workspaceId);
      }

      allow read: if isRecipient();
      allow update: if isRecipient() && changesOnly(['readAt']) && request.resource.data.readAt is int;
    }

    // The id starts with its owner's user id, so nobody can occupy another user's record.
    function isOwnRecord(id) {
      return isUser(request.resource.data.userId)
        && request.resource.data.id == id
        && id.size() <= 200
        && id.split('_')[0] == request.auth.uid;
    }

    match /pushTokens/{id} {
      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isOwnRecord(id)
        && hasExactly(['id', 'userId', 'token', 'platform'])
        && isLine(request.resource.data.token, 4096)
        && request.resource.data.platform in ['ios', 'android', 'web'];
    }

    // Rules cannot iterate over the steps. The app parses those of a team route, and Send validates them.
    match /savedRoutes/{id} {
      function isValidSavedRoute(route) {
        let fields = ['id', 'userId', 'workspaceId', 'name', 'kind', 'steps', 'usedAt'];
        return (hasExactly(fields) || (hasExactly(fields.concat(['isShared'])) && route.isShared is bool))
          && isMember(route.workspaceId)
          && isLine(route.name, 120)
          && route.kind in ['contract', 'reconciliation', 'invoice', 'government', 'other']
          && route.steps is list && route.steps.size() > 0 && route.steps.size() <= 20
          && route.usedAt is int;
      }

      allow read, delete: if isUser(resource.data.userId);
      allow read: if resource.data.isShared == true && isMember(resource.data.workspaceId);
      allow create, update: if isOwnRecord(id) && isValidSavedRoute(request.resource.data);
    }
  }
}
