rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    match /closedAccounts/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
