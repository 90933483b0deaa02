rules_version = '2';

// Whatever is not allowed here is denied. playerLocations, nicknames and rateLimits have no rule
// because only the server uses them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedInAs(playerId) {
      return request.auth != null && request.auth.uid == playerId;
    }

    // Signed in with the account's current session.
    function isActive() {
      return request.auth != null
        && request.auth.token.get('sessionId', null) is string
        && request.auth.token.sessionId
          == get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.activeSessionId;
    }

    // Like the session, readable by its owner after revocation: both change in one commit, and
    // denying the account's listener can drop the session's update from the same stream.
    match /accounts/{playerId} {
      allow get: if isSignedInAs(playerId);
    }

    // Readable after revocation, which is how a device learns of it.
    match /sessions/{sessionId} {
      allow get: if isSignedInAs(resource.data.playerId);
    }

    match /players/{playerId} {
      allow read: if isActive();
    }

    match /venues/{venueId} {
      allow read: if isActive();
    }

    // Listing another player's battles would reveal where they are going to be.
    match /battles/{battleId} {
      allow get: if isActive();
      allow list: if isActive() && request.auth.uid in resource.data.participantIds;
    }
  }
}
