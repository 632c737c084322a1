rules_version = '2';

// Whatever is not allowed here is denied. That includes the document users/{uid} itself, so a role
// or a plan kept there can be written only by a server.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function mayWrite(uid) {
      return signedInAs(uid) && !exists(/databases/$(database)/documents/closedAccounts/$(uid));
    }

    // Written by the deleteAccount function.
    match /closedAccounts/{uid} {
      allow get: if signedInAs(uid);
    }

    match /users/{uid}/{kind}/{id} {
      function holdsRecords() {
        return kind in ['athletes', 'exercises', 'sessions', 'sets', 'reps'];
      }

      // A record is never removed: it becomes a marker, from which other phones learn of the delete.
      allow read: if holdsRecords() && signedInAs(uid);
      allow create, update: if holdsRecords() && mayWrite(uid)
        && isRecord(kind, id, request.resource.data)
        && (resource == null || follows(resource.data, request.resource.data));
    }

    match /users/{uid}/samples/{id} {
      allow read: if signedInAs(uid);
      allow create, update: if mayWrite(uid) && isChunk(id, request.resource.data);
      allow delete: if mayWrite(uid);
    }

    // Every commit moves this clock, so commits are stored in the order of their syncedAt.
    match /users/{uid}/sync/clock {
      allow create, update: if mayWrite(uid)
        && request.resource.data == {'syncedAt': request.time}
        && (resource == null || request.time > resource.data.syncedAt);
    }
  }

  function follows(stored, next) {
    return next.revision == stored.revision + 1
      && next.updatedAt >= stored.updatedAt
      && next.format >= stored.format;
  }

  function isChunk(id, d) {
    return id.matches('[\\w-]{1,64}_\\d{1,2}') && d.size() == 1
      && d.bytes is bytes && d.bytes.size() <= 62500;
  }

  // The shapes below mirror src/domain/records.ts. Reading a missing field denies the request, so
  // a shape that reads all of its fields and counts them leaves no room for an unknown one.
  function isRecord(kind, id, d) {
    let ownFields = d.size() - 8;
    return d.id == id && isId(id) && isInstant(d.updatedAt) && d.deleted is bool
      && d.syncedAt == request.time
      && isCount(d.format, 1) && isCount(d.revision, 1) && isCount(d.moves, 0)
      && isWhole(d.sampleBytes, 0, 2500000)
      && (d.deleted ? ownFields == 0
        : kind == 'reps' ? ownFields == 23 && isRepetition(d)
        : kind == 'sets' ? ownFields == 20 && isSet(d)
        : kind == 'sessions' ? ownFields == 10 && isSession(d)
        : kind == 'exercises' ? ownFields == 6 && isExercise(d)
        : ownFields == 7 && isAthlete(d));
  }

  function isAthlete(d) {
    return isName(d.name) && isBodyMass(d.bodyMassKg)
      && (d.birthYear == null || isWhole(d.birthYear, 1900, 2100))
      && isNotes(d.notes) && isGroups(d.groups) && d.archived is bool && isInstant(d.createdAt);
  }

  function isExercise(d) {
    return isName(d.name) && isBetween(d.mvtMs, 0.1, 1) && d.includeBodyMass is bool
      && d.headline in ['propulsive', 'mean', 'peak']
      && d.retired is bool && isInstant(d.createdAt);
  }

  function isSession(d) {
    return isId(d.athleteId) && isId(d.exerciseId) && hasSpan(d)
      && d.mode in ['auto', 'lab'] && d.state in ['active', 'finished']
      && isBetween(d.lossLimitPct, 5, 60) && isWhole(d.restSec, 5, 3600)
      && (d.zone == null || isZone(d.zone)) && isNotes(d.notes);
  }

  function isZone(d) {
    return d.size() == 2 && isBetween(d.minMs, 0.1, 5) && isBetween(d.maxMs, 0.1, 5);
  }

  function isSet(d) {
    return isId(d.sessionId) && isCount(d.index, 1) && hasSpan(d)
      && isBetween(d.loadKg, 0, 500) && isBodyMass(d.bodyMassKg) && d.includeBodyMass is bool
      && (d.targetReps == null || isWhole(d.targetReps, 1, 100))
      && isCount(d.methodVersion, 1) && isCount(d.repCount, 0) && d.stoppedByLimit is bool
      && d.sampleRateHz >= 0 && d.movingMassKg >= 0
      && areFinite(d.sampleRateHz + d.movingMassKg + d.bestMpvMs + d.meanMpvMs + d.bestMeanVelMs
        + d.bestPeakVelMs + d.peakPowerW + d.rangeM + d.lossPct);
  }

  function isRepetition(d) {
    return isId(d.setId) && isCount(d.index, 1) && isInstant(d.recordedAt)
      && areFinite(d.startMs + d.endMs + d.meanVelMs + d.meanPropVelMs + d.peakVelMs
        + d.peakAccelMs2 + d.distanceM + d.durationS + d.propulsiveDurationS)
      && areFinite(d.meanPowerWPerKg + d.peakPowerWPerKg + d.meanForceNPerKg
        + d.meanPowerW + d.peakPowerW + d.meanForceN)
      && (d.lowering == null || isLowering(d.lowering))
      && d.strayReason in [null, 'short', 'long', 'still']
      && d.userChoice in [null, 'keep', 'discard']
      && d.hasGap is bool && d.discarded is bool;
  }

  function isLowering(d) {
    return d.size() == 4 && areFinite(d.distanceM + d.durationS + d.meanVelMs + d.pauseS);
  }

  function hasSpan(d) {
    return isInstant(d.startedAt) && (d.endedAt == null || isInstant(d.endedAt));
  }

  function isBodyMass(value) {
    return value == null || isBetween(value, 20, 250);
  }

  function isName(value) {
    return value.matches('(?s).{1,60}');
  }

  // size() counts an emoji as two characters, where the app counts one.
  function isNotes(value) {
    return value.replace('.', 'x').size() <= 4000;
  }

  // Rules have no loops, so the names are checked as one text. Only texts split back unchanged.
  function isGroups(value) {
    return value is list && value.size() <= 20 && (value == []
      || value.join('\n').split('\n') == value && value.join('\n').matches('.{1,60}(\n.{1,60})*'));
  }

  function isId(value) {
    return value.matches('[\\w-]{1,64}');
  }

  function isInstant(value) {
    return value.matches('\\d{4}-[01]\\d-[0-3]\\dT[0-2]\\d:[0-5]\\d:[0-5]\\d[.]\\d{3}Z');
  }

  function isBetween(value, min, max) {
    return value is number && value >= min && value <= max;
  }

  function isWhole(value, min, max) {
    return value is int && value >= min && value <= max;
  }

  function isCount(value, min) {
    return value is int && value >= min;
  }

  // A sum is a finite number only if each of its terms is one.
  function areFinite(sum) {
    return sum is number && sum - sum == 0;
  }
}
