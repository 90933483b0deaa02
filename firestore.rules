rules_version = '2';

// Whatever is not allowed here is denied. playerLocations, nicknames, rateLimits, venueCreators,
// pairDays, incomingBlocks, reports, media and mediaFiles have no rule because no client
// may access them.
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

    // Readable after revocation, which is how a device learns of it. A missing session means
    // that the account is deleted.
    match /sessions/{sessionId} {
      allow get: if request.auth != null
        && (resource == null || isSignedInAs(resource.data.playerId));
    }

    match /players/{playerId} {
      allow read: if isActive();
    }

    match /tops/{topId} {
      // The limits repeat functions/domain/tops.js. A pattern counts code points, as the form does.
      function hasValidContent(top) {
        return top.name is string
          && top.name.matches('[^\\p{Cc}]{1,30}')
          && top.name.trim() != ''
          && top.generation in ['WOOD', 'OLD', 'METAL', 'BURST', 'X']
          && top.partsText is string
          && top.partsText.matches('(?s).{0,500}');
      }

      function isAvailableMedia(media) {
        return media.ownerId == request.auth.uid
          && media.referencedBy in [null, 'tops/' + topId];
      }

      function canReferencePhoto(photoKey) {
        return photoKey == null
          || (photoKey is string
            && isAvailableMedia(get(/databases/$(database)/documents/media/$(photoKey)).data));
      }

      function isNewTop(top) {
        return topId.matches('[A-Za-z0-9-]{1,64}')
          && top.keys().hasOnly([
            'ownerId', 'name', 'generation', 'partsText', 'photoKey', 'pinned', 'pinIndex', 'createdAt'
          ])
          && top.pinned == false
          && top.pinIndex == null
          && top.createdAt is int;
      }

      // A trigger maintains topCount, so a burst of creates can pass the limit before it runs.
      function isBelowTopLimit() {
        return get(/databases/$(database)/documents/players/$(request.auth.uid))
          .data.get('topCount', 0) < 500;
      }

      allow read: if isActive();
      allow create: if isActive()
        && isSignedInAs(request.resource.data.ownerId)
        && isNewTop(request.resource.data)
        && hasValidContent(request.resource.data)
        && canReferencePhoto(request.resource.data.photoKey)
        && isBelowTopLimit();
      allow update: if isActive()
        && isSignedInAs(resource.data.ownerId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'generation', 'partsText', 'photoKey'])
        && hasValidContent(request.resource.data)
        && (request.resource.data.photoKey == resource.data.photoKey
          || canReferencePhoto(request.resource.data.photoKey));
      // Deleting a top that does not exist is allowed, so that a replay is harmless.
      allow delete: if isActive() && (resource == null || isSignedInAs(resource.data.ownerId));
    }

    match /genStats/{statsId} {
      allow read: if isActive();
    }

    match /matchRecords/{recordId} {
      allow read: if isActive();
    }

    match /badges/{badgeId} {
      allow read: if isActive();
    }

    match /venues/{venueId} {
      // A hidden venue may be somebody's home, so only a player who has its id can read it.
      allow get: if isActive();
      allow list: if isActive() && resource.data.status == 'ACTIVE';
    }

    // Photos and reviews have no `get`, whose outcome could tell whether another player's exists.
    match /venuePhotos/{photoKey} {
      allow list: if isActive() && isSignedInAs(resource.data.uploaderId);
    }

    match /venueReviews/{reviewId} {
      allow list: if isActive() && isSignedInAs(resource.data.playerId);
    }

    // Listing another player's battles would reveal where they are going to be.
    match /battles/{battleId} {
      function isParticipant() {
        return request.auth.uid in resource.data.participantIds;
      }

      function isBlockedByParticipant() {
        let blocksPath = /databases/$(database)/documents/incomingBlocks/$(request.auth.uid);
        return exists(blocksPath)
          && get(blocksPath).data.blockerIds.hasAny(resource.data.participantIds);
      }

      allow get: if isActive() && (resource == null || isParticipant() || !isBlockedByParticipant());
      allow list: if isActive() && isParticipant();
    }

    match /invitations/{invitationId} {
      allow read: if isActive()
        && (isSignedInAs(resource.data.inviteeId) || isSignedInAs(resource.data.inviterId));
    }
  }
}
