import { keystoreKind } from '@/device/credentials';
import type { StationProblem, StationProvider } from '@/domain/station';
import { t } from '@/locales/i18n';

export const providerName = (provider: StationProvider): string => t(`station.provider.${provider}`);

export function describeProblem(problem: StationProblem, from: StationProvider): string {
  const provider = providerName(from);
  const inBrowser = keystoreKind === 'browser';
  if (inBrowser && problem === 'missing') return t('station.browserForgot', { provider });
  const cause = t(`station.problem.${problem}`, { provider });
  return inBrowser && problem === 'network' ? `${cause} ${t('station.browserBlocks')}` : cause;
}
