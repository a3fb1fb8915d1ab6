rules_version = '2';

// Only a document's owner may write it, and only the server may write entitlements and roles.
// Kunang has no accounts, so no document has an owner and every client request is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
