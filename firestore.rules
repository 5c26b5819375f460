rules_version = '2';

// Whatever is not allowed below is denied. The limits repeat those in domain/.
// Firestore evaluates at most 1,000 expressions a request, and a full cycle comes near that.
// A comparison or a method on the wrong type fails, so not every value needs an `is`.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted member's token stays valid for up to an hour.
    function isNotDeleted() {
      return !exists(/databases/$(database)/documents/deletions/$(request.auth.uid));
    }

    function isSuspended() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid)/suspensions/map);
    }

    function isModerator() {
      return request.auth != null
        && request.auth.token.get('moderator', false) == true
        && isNotDeleted();
    }

    // Values

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumber(value, min, max) {
      return value >= min && value <= max;
    }

    function isList(value, min, max) {
      return value is list && value.size() >= min && value.size() <= max;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    // An absent one is given as ''.
    function areDays(values) {
      return values.join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})+');
    }

    // Milliseconds, from 1970 to the year 2200.
    function isInstant(value) {
      return value is int && value >= 0 && value <= 7258118400000;
    }

    function isClimbingObjective(data) {
      return data.keys().hasOnly(['kind', 'grade', 'targetGrade'])
        && isText(data.grade, 1, 4)
        && isText(data.get('targetGrade', ''), 0, 4);
    }

    function isFootObjective(data) {
      return data.kind in ['run', 'walk']
        && data.keys().hasOnly(['kind', 'distanceKm', 'ascentM', 'packKg', 'days', 'minutes'])
        && isNumber(data.distanceKm, 1, 400)
        && isNumber(data.ascentM, 0, 30000)
        && isNumber(data.packKg, 0, 40)
        && isInt(data.days, 1, 30)
        && isInt(data.get('minutes', 1), 1, 14400);
    }

    function isObjective(data) {
      return data.kind == 'climb' ? isClimbingObjective(data) : isFootObjective(data);
    }

    function isStart(data) {
      return data.keys().hasOnly(['saidOn', 'longestMin', 'longestAscentM', 'weeklyMin'])
        && isDay(data.saidOn)
        && isInt(data.get('longestMin', 1), 1, 1440)
        && isNumber(data.get('longestAscentM', 0), 0, 30000)
        && isInt(data.get('weeklyMin', 0), 0, 2400);
    }

    function hasGoal(data) {
      return isText(data.goal, 1, 140)
        && data.sports.size() <= 5
        && data.sports.hasOnly(['climbing', 'hiking', 'trailRunning', 'mountaineering', 'bivouac'])
        && data.goalSport in data.sports
        && (!('targetDate' in data) || isDay(data.targetDate))
        && (!('objective' in data) || isObjective(data.objective))
        && (!('start' in data) || isStart(data.start));
    }

    function areResults(results) {
      return results.keys().hasOnly(['pullUps', 'deadHangSec', 'plankSec', 'runM', 'recoveryBpm'])
        && isInt(results.get('pullUps', 0), 0, 100)
        && isInt(results.get('deadHangSec', 0), 0, 900)
        && isInt(results.get('plankSec', 0), 0, 1800)
        && isNumber(results.get('runM', 100), 100, 6000)
        && isInt(results.get('recoveryBpm', 30), 30, 220);
    }

    // Records

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(
        ['format', 'writtenAt', 'editedAt', 'updatedAt', 'replaces', 'syncedAt']));
    }

    function isDeletionMarker(data) {
      return data.get('deleted', false) == true && hasOnlyFields(data, ['deleted']);
    }

    function isProfile(data) {
      return hasOnlyFields(data, ['displayName', 'birthYear', 'sports', 'goal', 'goalSport',
          'targetDate', 'units', 'createdAt', 'assistantConsentAt', 'rulesAcceptedAt', 'objective',
          'start', 'gradeScale', 'goEasyOn', 'standingSwaps', 'assistantConsentVersion'])
        && isText(data.displayName, 1, 60)
        && isInt(data.birthYear, 1900, request.time.year())
        && hasGoal(data)
        && isText(data.get('gradeScale', ''), 0, 20)
        && isList(data.get('goEasyOn', []), 0, 4)
        && data.get('goEasyOn', []).hasOnly(['knees', 'back', 'shoulders', 'fingers'])
        && isList(data.get('standingSwaps', []), 0, 100)
        && data.units in ['metric', 'imperial']
        && isInstant(data.createdAt)
        && isInstant(data.get('assistantConsentAt', 0))
        && isInt(data.get('assistantConsentVersion', 1), 1, 100)
        && isInstant(data.get('rulesAcceptedAt', 0));
    }

    function isHealthCheck(data) {
      return hasOnlyFields(data, ['answers', 'restingHr', 'weightKg', 'status', 'createdAt'])
        && isList(data.answers, 7, 7)
        && data.answers.hasOnly([true, false])
        && isInt(data.get('restingHr', 30), 30, 220)
        && isNumber(data.get('weightKg', 30), 30, 250)
        && data.status == (true in data.answers ? 'advisory' : 'clear')
        && isInstant(data.createdAt);
    }

    function isAssessment(data) {
      return hasOnlyFields(data, ['takenAt', 'results', 'tested', 'axisScores', 'level', 'orderedAt'])
        && isInstant(data.get('orderedAt', 0))
        && isInstant(data.takenAt)
        && areResults(data.results)
        && isList(data.tested, 1, 5)
        && data.tested.hasOnly(data.results.keys())
        && data.axisScores.keys().hasOnly(['strength', 'finger', 'core', 'endurance', 'recovery'])
        && isInt(data.axisScores.get('strength', 0), 0, 100)
        && isInt(data.axisScores.get('finger', 0), 0, 100)
        && isInt(data.axisScores.get('core', 0), 0, 100)
        && isInt(data.axisScores.get('endurance', 0), 0, 100)
        && isInt(data.axisScores.get('recovery', 0), 0, 100)
        && isInt(data.level, 1, 5);
    }

    function isCycle(data) {
      return hasOnlyFields(data, ['createdAt', 'state', 'goal', 'goalSport', 'sports', 'targetDate',
          'level', 'results', 'startDate', 'weeks', 'intensityFactor', 'equipment', 'trainingDays',
          'schedule', 'nextReassessment', 'changes', 'pausedOn', 'endedAt', 'objective', 'start', 'turn',
          'assessmentId', 'longDay', 'weeksBefore', 'laidOutOn', 'isIll', 'choices', 'hasChosenDays'])
        && data.state in ['active', 'paused', 'completed', 'abandoned']
        && isInstant(data.createdAt)
        && isInstant(data.get('endedAt', 0))
        && data.get('turn', 0) is int
        && hasGoal(data)
        && isId(data.get('assessmentId', 'none'))
        && data.level in [1, 2, 3, 4, 5]
        && areResults(data.results)
        && areDays([data.startDate, data.nextReassessment, data.get('laidOutOn', ''),
          data.get('pausedOn', '')])
        && isInt(data.weeks, 4, 12)
        && data.get('weeksBefore', 0) is int
        && isNumber(data.intensityFactor, 0.7, 1.3)
        && data.equipment.size() <= 6
        && data.equipment.hasOnly(['bar', 'edge', 'step', 'pack', 'wall', 'weights'])
        && data.trainingDays.size() == 3
        && data.trainingDays.concat([data.get('longDay', 1)]).hasOnly([1, 2, 3, 4, 5, 6, 7])
        && [data.get('hasChosenDays', false), data.get('isIll', false)].hasOnly([true, false])
        && isList(data.schedule, 12, 36)
        && isList(data.get('choices', []), 0, 36)
        && isList(data.changes, 0, 600);
    }

    function isWorkout(data) {
      return hasOnlyFields(data, ['cycleId', 'week', 'day', 'title', 'focus', 'exercises', 'state',
          'sessionId', 'finishedAt', 'rpe', 'turn', 'easings', 'longDay', 'intensityFactor', 'isCounted'])
        && data.get('turn', 0) is int
        && isList(data.get('easings', []), 0, 8)
        && data.get('longDay', {}).keys().hasOnly(['gait', 'minutes', 'ascentM', 'packKg'])
        && isNumber(data.get('intensityFactor', 1), 0.7, 1.3)
        && data.get('isCounted', false) is bool
        && isId(data.cycleId)
        && isInt(data.week, 1, 12)
        && isInt(data.day, 1, 3)
        && isText(data.title, 1, 80)
        && data.get('focus', 'core') in ['strength', 'finger', 'core', 'endurance', 'recovery']
        && isList(data.exercises, 0, 60)
        && data.state in ['planned', 'done', 'skipped']
        && (!('sessionId' in data) || isId(data.sessionId))
        && isInstant(data.get('finishedAt', 0))
        && isInt(data.get('rpe', 1), 1, 10);
    }

    function isRecording(data) {
      return data.keys().hasOnly(['startedAt', 'endedAt', 'outline', 'heightsM'])
        && isInstant(data.startedAt)
        && isInstant(data.endedAt)
        && isText(data.get('outline', ''), 0, 1200)
        && isList(data.get('heightsM', []), 0, 100);
    }

    function isSession(data) {
      return hasOnlyFields(data, ['type', 'startedAt', 'durationMin', 'distanceKm', 'elevationGainM',
          'rpe', 'notes', 'placeId', 'placeName', 'photoIds', 'workoutId', 'workoutTitle', 'title',
          'sportName', 'utcOffsetMin', 'durationSec', 'hardestGrade', 'recording'])
        && isText(data.get('title', ''), 0, 80)
        && isText(data.get('sportName', ''), 0, 40)
        && isInt(data.get('utcOffsetMin', 0), -720, 840)
        && isInt(data.get('durationSec', 1), 1, 864030)
        && isText(data.get('hardestGrade', ''), 0, 4)
        && (!('recording' in data) || isRecording(data.recording))
        && data.type in ['training', 'climb', 'hike', 'run', 'bivouac', 'discovery']
        && isInstant(data.startedAt)
        && isInt(data.durationMin, 1, 14400)
        && isNumber(data.get('distanceKm', 0), 0, 1000)
        && isNumber(data.get('elevationGainM', 0), 0, 40000)
        && isInt(data.get('rpe', 1), 1, 10)
        && isText(data.notes, 0, 2000)
        && (!('placeId' in data) || isId(data.placeId))
        && isText(data.get('placeName', ''), 0, 60)
        // A phone adds up to four. Those that several phones added apart are all kept.
        && isList(data.photoIds, 0, 24)
        && data.photoIds.join('').matches('[A-Za-z0-9_-]{0,1000}')
        && (!('workoutId' in data) || isId(data.workoutId))
        && isText(data.get('workoutTitle', ''), 0, 80);
    }

    function isSave(data) {
      return hasOnlyFields(data, ['placeId', 'savedAt']) && isInstant(data.savedAt);
    }

    function isVisit(placeId, data) {
      return hasOnlyFields(data, ['placeId', 'day', 'water', 'snow', 'access'])
        && data.placeId == placeId
        && isDay(data.day)
        && data.get('water', 'dry') in ['flowing', 'dry']
        && data.get('snow', 'snow') in ['noSnow', 'snow']
        && data.get('access', 'open') in ['open', 'closed'];
    }

    function isBlock(data) {
      return hasOnlyFields(data, ['authorName', 'blockedAt'])
        && isText(data.authorName, 0, 60)
        && isInstant(data.blockedAt);
    }

    function isBadge(key, data) {
      return key in ['firstSession', 'tenSessions', 'firstPlace', 'elevationWeek',
          'cycleCompleted', 'levelUp']
        && hasOnlyFields(data, ['earnedAt'])
        && isInstant(data.earnedAt);
    }

    // A member's own data

    match /users/{uid} {
      function incoming() {
        return request.resource.data;
      }

      // A phone merges the server's copy into its own first, so it undoes no edit unseen.
      function isOwnersNewerRevision(id) {
        let data = incoming();
        let replaces = data.get('replaces', -1);
        return isUser(uid)
          && isId(id)
          && data.format == 2
          && data.writtenAt is int
          && data.editedAt.keys().size() <= 2000
          && isInstant(data.updatedAt)
          && data.syncedAt == request.time
          && replaces < data.updatedAt
          && (resource == null || replaces >= resource.data.updatedAt)
          && isNotDeleted();
      }

      allow get: if isUser(uid);
      allow create, update: if isOwnersNewerRevision(uid) && isProfile(incoming());

      // This covers chatMessages, summaries, usage and suspensions, which only the server writes.
      match /{collection}/{id} {
        allow read: if isUser(uid);
      }

      match /healthChecks/{id} {
        allow create, update: if isOwnersNewerRevision(id) && isHealthCheck(incoming());
      }

      match /assessments/{id} {
        allow create, update: if isOwnersNewerRevision(id)
          && (isDeletionMarker(incoming()) || isAssessment(incoming()));
      }

      match /cycles/{id} {
        allow create, update: if isOwnersNewerRevision(id) && isCycle(incoming());
      }

      match /workouts/{id} {
        allow create, update: if isOwnersNewerRevision(id)
          && (isDeletionMarker(incoming()) || isWorkout(incoming()));
      }

      match /sessions/{id} {
        allow create, update: if isOwnersNewerRevision(id)
          && (isDeletionMarker(incoming()) || isSession(incoming()));
      }

      match /saves/{placeId} {
        allow create, update: if isOwnersNewerRevision(placeId)
          && (isDeletionMarker(incoming()) || (isSave(incoming()) && incoming().placeId == placeId));
      }

      match /visits/{placeId} {
        allow create, update: if isOwnersNewerRevision(placeId)
          && (isDeletionMarker(incoming()) || (isVisit(placeId, incoming()) && !isSuspended()));
      }

      match /blocks/{authorKey} {
        allow create, update: if isOwnersNewerRevision(authorKey)
          && (isDeletionMarker(incoming()) || isBlock(incoming()));
      }

      match /badges/{key} {
        allow create: if isOwnersNewerRevision(key) && isBadge(key, incoming());
      }
    }

    // The shared map. Only functions write places, so no check can be skipped.

    // domain/places/authorKey.ts makes the same key.
    function isAuthorOf(place) {
      return request.auth != null
        && place.authorKey == hashing.sha256('author:' + request.auth.uid).toHexString().lower()[0:20];
    }

    match /places/{id} {
      allow get: if resource.data.state == 'visible' || isAuthorOf(resource.data) || isModerator();
      allow list: if (resource.data.state == 'visible' && request.query.limit <= 30)
        || isAuthorOf(resource.data);
    }

    match /mapCells/{geohash} {
      allow get: if true;
      allow list: if request.query.limit <= 30;
    }

    match /reports/{id} {
      // By its id, so that a member can also learn that they have not reported yet.
      allow get: if isUser(id.split('_')[id.split('_').size() - 1]);
    }
  }
}
