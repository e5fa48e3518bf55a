/** Offers to resume, save or discard a session that was interrupted. */
export function useSessionRecovery(): void {}
