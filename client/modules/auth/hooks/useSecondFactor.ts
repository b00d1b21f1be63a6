import type { Challenge, SessionGrant } from '@schooldesk/contract/auth/schemas';
import { useState } from 'react';
import { hasStatus } from '@/common/api/errors';
import { answerChallenge, type SignInTarget } from '../services/signIn';
import { useNextStep } from './useNextStep';

/** Checks a code. After a first enrolment, the sign-in waits for `finish` while the user saves `recoveryCodes`. */
export function useSecondFactor(pending: SignInTarget & Challenge, onExpired: () => void) {
  const follow = useNextStep();
  const [enrolled, setEnrolled] = useState<SessionGrant>();

  async function verify(code: string) {
    try {
      const grant = await answerChallenge(pending, code);
      if (grant.recoveryCodes) setEnrolled(grant);
      else await follow(grant, pending);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      onExpired();
    }
  }

  return { verify, recoveryCodes: enrolled?.recoveryCodes, finish: async () => enrolled && follow(enrolled, pending) };
}
