rules_version = '2';

// Whatever is not matched here is closed: tokens, locks, purchases and the
// shared caches are reached only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // Mirrors settingsSchema in contract/settings.ts. Any field may be absent.
      function isValidSettings(s) {
        return s is map
          && s.keys().hasOnly([
            'showReleaseDate', 'notifyEnabled', 'notifyWeekday', 'notifyHour',
            'language', 'showtimesCountry', 'customListSort', 'hiddenListIds'
          ])
          && s.get('showReleaseDate', false) is bool
          && s.get('notifyEnabled', false) is bool
          && isWholeNumberUpTo(s.get('notifyWeekday', 0), 6)
          && isWholeNumberUpTo(s.get('notifyHour', 0), 23)
          && s.get('language', null) in [null, 'en', 'es', 'de', 'fr', 'it', 'pt']
          && s.get('showtimesCountry', null) in [
            null, 'AR', 'AU', 'CA', 'CL', 'DE', 'ES', 'FR', 'IT', 'MX', 'NZ',
            'PT', 'GB', 'US'
          ]
          && s.get('customListSort', 'created') in ['titleAsc', 'titleDesc', 'created']
          && isListIds(s.get('hiddenListIds', []));
      }

      function isWholeNumberUpTo(value, highest) {
        return value is int && value >= 0 && value <= highest;
      }

      // Rules cannot loop, so the ids are checked as one string.
      function isListIds(ids) {
        return ids is list
          && ids.size() <= 1000
          && ids.join(' ').matches('(list-[A-Za-z0-9_-]{1,40}( |$))*');
      }

      function isValidPushToken(token) {
        return token is string && token.size() <= 64;
      }

      allow get: if isOwner();

      // Only the server creates the document, and writes its entitlement and
      // any role.
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['settings', 'pushToken'])
        && isValidSettings(request.resource.data.get('settings', {}))
        && isValidPushToken(request.resource.data.get('pushToken', ''));

      // These change through the owner's calls alone, as they must reach Trakt too.
      match /{collection}/{id} {
        allow read: if isOwner()
          && collection in ['ratings', 'items', 'lists', 'checkins'];
      }
    }
  }
}
