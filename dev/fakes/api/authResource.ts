import { v4 as createUuid } from 'uuid';
import type { Session, User } from '../../../src/lib/api/generated/endpoints';
import { buildUser, type CoreRecords } from './coreRecords';
import { Refusal, type Handlers } from './handlerTypes';

export function createSession(core: CoreRecords, user: User): Session {
  const session = { accessToken: createUuid(), refreshToken: createUuid(), user };
  core.userIdsByToken.set(session.accessToken, user.id).set(session.refreshToken, user.id);
  return session;
}

export function findUserByToken(core: CoreRecords, token: string): User | undefined {
  return core.users.find(user => user.id === core.userIdsByToken.get(token));
}

function findUserByEmail(core: CoreRecords, email: string): User | undefined {
  return core.users.find(user => user.email === email.trim().toLowerCase());
}

export function getUserByEmail(core: CoreRecords, email: string): User {
  const user = findUserByEmail(core, email);
  if (!user) {
    throw new Refusal(401, 'unknown_email', 'No account uses that email');
  }
  return user;
}

export function verifyPassword(core: CoreRecords, user: User, password: string) {
  if (core.passwordsByUserId.get(user.id) !== password) {
    throw new Refusal(401, 'wrong_password', 'Wrong password');
  }
}

export function createAuthResource(core: CoreRecords) {
  const handlers: Handlers = {
    register({ body: { email, password, displayName } }) {
      if (findUserByEmail(core, email)) {
        throw new Refusal(409, 'email_taken', 'Email already registered');
      }
      const user = buildUser({ email: email.trim().toLowerCase(), displayName });
      core.users.push(user);
      core.passwordsByUserId.set(user.id, password);
      return createSession(core, user);
    },
    logIn({ body: { email, password } }) {
      const user = getUserByEmail(core, email);
      verifyPassword(core, user, password);
      return createSession(core, user);
    },
    refreshSession({ body }) {
      const user = findUserByToken(core, body.refreshToken);
      if (!user) {
        throw new Refusal(401, 'invalid_refresh_token', 'Sign in again to continue');
      }
      const { accessToken, refreshToken } = createSession(core, user);
      return { accessToken, refreshToken };
    },
    logOut({ body }) {
      core.userIdsByToken.delete(body.refreshToken);
    },
    getMe: (_args, user) => user,
  };
  return { handlers };
}
