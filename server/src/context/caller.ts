export const ROLES = ['staff', 'courier', 'agent', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The user on whose behalf a service acts. */
export interface Actor {
  id: string;
  roles: Role[];
}

/** The signed-in user behind a request or a socket. */
export interface Caller extends Actor {
  sessionId: string;
}

export type FindCaller = (sessionToken: string) => Promise<Caller | undefined>;
