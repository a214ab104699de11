import type { ReferralSummary } from '../../../src/lib/api/generated/endpoints';
import { createSession, getUserByEmail, verifyPassword } from './authResource';
import type { CoreRecords } from './coreRecords';
import { Refusal, type Handlers } from './handlerTypes';

export function createAccountResource(core: CoreRecords) {
  const resetCode = 'K7M4XP';
  const referrals: ReferralSummary = {
    inviteUrl: 'https://brewerycheck.example.com/invite/HK7M4XPQ',
    joinedCount: 0,
    stampedCount: 0,
    pointsEarned: 0,
    pointsPerReferral: 20,
  };

  const handlers: Handlers = {
    updateMe({ body }, user) {
      Object.assign(user, body);
      user.avatarUrl ||= undefined;
      return user;
    },
    deleteMe({ body }, user) {
      verifyPassword(core, user, body.password);
      core.users.splice(core.users.indexOf(user), 1);
    },
    changePassword({ body }, user) {
      verifyPassword(core, user, body.currentPassword);
      core.passwordsByUserId.set(user.id, body.newPassword);
    },
    requestPasswordReset({ body }) {
      getUserByEmail(core, body.email);
    },
    confirmPasswordReset({ body }) {
      const user = getUserByEmail(core, body.email);
      if (body.code !== resetCode) {
        throw new Refusal(422, 'wrong_reset_code', 'That code doesn’t match');
      }
      core.passwordsByUserId.set(user.id, body.password);
      return createSession(core, user);
    },
    getReferrals: () => referrals,
    getPrivacyNotice: () => ({
      summary: 'We never sell your data.',
      sections: [{ title: 'What we keep', paragraphs: ['Your email and your stamps.'] }],
    }),
  };
  return { handlers, resetCode, referrals };
}
