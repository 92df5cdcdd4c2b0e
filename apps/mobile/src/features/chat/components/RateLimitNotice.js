import { MESSAGE_RATE_LIMIT, MINUTE_MS } from '@podmoga/domain';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Says when queued messages will be sent; renders nothing unless the user's sending is paused.
 * @returns {import('react').ReactNode}
 */
export function RateLimitNotice() {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();
  const { messagesPausedUntil = 0 } = useSession().user;
  const nowMs = useCurrentTime();
  if (messagesPausedUntil <= nowMs) return null;

  const message = t('composer.rateLimited', {
    limit: MESSAGE_RATE_LIMIT.limit,
    minutes: MESSAGE_RATE_LIMIT.windowMs / MINUTE_MS,
    time: formatTime(messagesPausedUntil),
  });
  return <Banner tone="warning" icon="hourglass-outline" message={message} />;
}
