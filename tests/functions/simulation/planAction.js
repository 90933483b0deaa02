import { GENERATIONS, getMatchConfirmerId, VERDICTS } from '../../../functions/domain/index.js';

const WRONG_PLAYER_PROBABILITY = 0.1;

function pickItem({ getRandom }, items) {
  return items[Math.floor(getRandom() * items.length)];
}

function pickDistinctItems(scenario, items, itemCount) {
  const remainingItems = [...items];
  return Array.from({ length: itemCount }, () => {
    const index = Math.floor(scenario.getRandom() * remainingItems.length);
    return remainingItems.splice(index, 1)[0];
  });
}

/** `planInBattle(scenario, battle)` plans the action in a random battle of `state`, if there is one. */
function createBattlePlanner(state, planInBattle) {
  return (scenario) => {
    const battle = pickItem(
      scenario,
      scenario.battles.filter((candidate) => candidate.state === state),
    );
    if (!battle) return null;
    const { playerId, input } = planInBattle(scenario, battle);
    const isWrongPlayer = scenario.getRandom() < WRONG_PLAYER_PROBABILITY;
    return {
      playerId: isWrongPlayer ? pickItem(scenario, scenario.playerIds) : playerId,
      input: { battleId: battle.id, ...input },
    };
  };
}

function planCreate(scenario) {
  return {
    playerId: pickItem(scenario, scenario.playerIds),
    input: {
      battleId: `battle${scenario.actionIndex}`,
      venueId: pickItem(scenario, scenario.venueIds),
      type: 'INSTANT',
      generation: pickItem(scenario, GENERATIONS.slice(-2)),
      maxPlayers: pickItem(scenario, [2, 2, 3, 4]),
    },
  };
}

function planSubmit(scenario, { hostId, participantIds }) {
  const matchResults = Array.from({ length: pickItem(scenario, [1, 1, 2, 4]) }, () => {
    const [winnerId, loserId] = pickDistinctItems(scenario, participantIds, 2);
    return { winnerId, loserId };
  });
  return { playerId: hostId, input: { matchResults } };
}

function planAnswer(scenario, battle) {
  const pendingMatches = battle.matchResults.filter(({ state }) => state === 'PENDING');
  const match = pickItem(scenario, pendingMatches);
  return { playerId: getMatchConfirmerId(battle, match), input: { matchResultId: match.id } };
}

// Few players pin, so that each replaces earlier pins.
function planPin(scenario) {
  const playerId = pickItem(scenario, scenario.playerIds.slice(0, 5));
  const pinCount = pickItem(scenario, [1, 2, 3, 3, 4]);
  const topIds = pickDistinctItems(scenario, scenario.topIdsByPlayerId[playerId], pinCount);
  return { playerId, input: { topIds } };
}

// Few players review few venues, so that verdicts are replaced. The first venue ends up hidden.
function planReview(scenario) {
  const venueId = pickItem(scenario, scenario.venueIds.slice(0, 3));
  const verdict = venueId === scenario.venueIds[0] ? 'NOT_EXIST' : pickItem(scenario, VERDICTS);
  return {
    playerId: pickItem(scenario, scenario.playerIds.slice(-10)),
    input: { venueId, verdict },
  };
}

const planJoin = (scenario) => ({ playerId: pickItem(scenario, scenario.playerIds) });
const planLeave = (_scenario, { participantIds }) => ({ playerId: participantIds.at(-1) });
const planStart = (_scenario, { hostId }) => ({ playerId: hostId });

/** `[weight, plan]` by operation name. */
const ACTIONS = {
  createBattle: [3, planCreate],
  joinBattle: [8, createBattlePlanner('OPEN', planJoin)],
  leaveBattle: [2, createBattlePlanner('OPEN', planLeave)],
  startBattle: [5, createBattlePlanner('OPEN', planStart)],
  submitMatchResults: [5, createBattlePlanner('STARTED', planSubmit)],
  confirmMatchResult: [8, createBattlePlanner('AWAITING_CONFIRM', planAnswer)],
  disputeMatchResult: [2, createBattlePlanner('AWAITING_CONFIRM', planAnswer)],
  setPinnedTops: [2, planPin],
  reviewVenue: [3, planReview],
};

export const ACTION_NAMES = Object.keys(ACTIONS);
const WEIGHTED_NAMES = ACTION_NAMES.flatMap((name) => Array(ACTIONS[name][0]).fill(name));

/**
 * Returns a random `{ name, playerId, input }`. `scenario` is `{ getRandom, actionIndex, playerIds,
 * venueIds, topIdsByPlayerId, battles }`.
 */
export function planAction(scenario) {
  const name = pickItem(scenario, WEIGHTED_NAMES);
  const [, plan] = ACTIONS[name];
  const action = plan(scenario);
  return action ? { name, ...action } : planAction(scenario);
}
