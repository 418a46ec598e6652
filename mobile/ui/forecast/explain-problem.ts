import { formatWait } from '@/core/time';
import type { Problem } from '@/state/weather';

const EXPLANATIONS: Record<Problem, string> = {
  offline: "You're offline. This will load when you reconnect.",
  unreachable: "The weather service can't be reached. Check your connection.",
  timeout: 'The weather service took too long to answer.',
  limited: 'The weather service has had too many requests.',
  refused: 'The weather service refused the request.',
  down: 'The weather service is having trouble.',
  malformed: "The weather service's answer was unreadable.",
};

export function explainProblem(problem: Problem, retryAt: number | null, now: number): string {
  const wait =
    retryAt !== null && retryAt > now ? ` Try again in ${formatWait(retryAt - now)}.` : '';
  return EXPLANATIONS[problem] + wait;
}
