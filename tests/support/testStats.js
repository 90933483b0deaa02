import { createPlayerProfile } from '../../functions/players/index.js';
import { scoreBattle } from '../../functions/stats/index.js';
import { createUniqueId } from './testData.js';

/** Creates profiles without accounts, outside the demo county, and returns their ids. */
export function createTestProfiles(db, playerCount, county = 'LIE') {
  return Promise.all(
    Array.from({ length: playerCount }, async () => {
      const playerId = createUniqueId();
      await createPlayerProfile(
        { db, playerId, nowMs: Date.now() },
        { nickname: playerId, county },
      );
      return playerId;
    }),
  );
}

/** Scores a battle whose `matches` are `[winnerId, loserId]` pairs, and returns its outcomes. */
export function scoreTestBattle(
  db,
  { id = createUniqueId(), generation, matches, submittedAt = Date.now() },
) {
  const matchResults = matches.map(([winnerId, loserId], matchIndex) => ({
    id: String(matchIndex),
    winnerId,
    loserId,
  }));
  const battle = { id, generation, matchResults, resultsSubmittedAt: submittedAt };
  return db.runTransaction((transaction) =>
    scoreBattle({ db, transaction, nowMs: submittedAt }, battle),
  );
}
