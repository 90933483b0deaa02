import { createContext, useContext } from 'react';

export const RoomContext = createContext(null);

/**
 * Returns `{ battle, state, nowMs, playerId, isHost, isParticipant, getPlayer(id), getRefusal(action) }`.
 * `state` also counts a deadline that the server's job has not acted on yet. `hasJustEnded` is true
 * when the battle ended while the room was open.
 */
export function useRoom() {
  return useContext(RoomContext);
}
