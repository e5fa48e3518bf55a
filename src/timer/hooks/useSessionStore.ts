import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { Player } from '../models/player';
import type { SessionActions, SessionState } from './sessionStore';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(
  null,
);

export function useSessionStore(): StoreApi<SessionState> {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSessionState<Value>(
  selectValue: (state: SessionState) => Value,
): Value {
  return useStore(useSessionStore(), selectValue);
}

export function useSessionActions(): SessionActions {
  return useSessionStore().getState().actions;
}

/** Re-renders on the ticks that change the value. */
export function useTimeValue(
  getValue: (player: Player, now: number) => number,
): number {
  return useSessionState(({ session, now }) =>
    session ? getValue(session.player, now) : 0,
  );
}
