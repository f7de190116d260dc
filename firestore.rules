rules_version = '2';

// Whatever is not allowed here is denied. Records, purchases and link codes are reached only through the functions.
service cloud.firestore {
    match /databases/{database}/documents {
        match /users/{userId} {
            // A linked browser signs in under an id of its own, which gets no direct access.
            function isOwner() {
                return request.auth != null && request.auth.uid == userId && !userId.matches('link-.*');
            }

            // Five minutes allow for a clock that runs a little fast.
            function isPastInstant(value) {
                return value is int && value >= 0 && value <= request.time.toMillis() + 5 * 60 * 1000;
            }

            function isProfileEdit(before, after) {
                return after.diff(before).affectedKeys().hasOnly(['quitStartAt', 'timezone', 'updatedAt'])
                    && isPastInstant(after.quitStartAt)
                    && isPastInstant(after.updatedAt)
                    && after.updatedAt >= before.get('updatedAt', 0)
                    && after.timezone is string
                    && after.timezone.matches('[A-Za-z][A-Za-z0-9_+/-]{0,63}');
            }

            allow get: if isOwner();
            allow update: if isOwner()
                && !('closing' in resource.data)
                && isProfileEdit(resource.data, request.resource.data);
        }
    }
}
