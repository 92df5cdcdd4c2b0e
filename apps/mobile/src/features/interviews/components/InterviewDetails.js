import { getCity } from '@podmoga/domain';
import { Column, Icon, Row, Text } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

function DetailLine({ icon, text }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon inline name={icon} size={18} tone="secondary" />
      <Text variant="secondary" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

/**
 * The time of an interview in its city, and its place. The city is named when the device is in
 * another time zone.
 * @param {{interview: {inviteAt: number, invitePlace: string, inviteCityId: string}, isActive?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function InterviewDetails({ interview, isActive = true }) {
  const { t } = useTranslation('interviews');
  const { formatCityDateTime, formatCityName } = useFormat();
  const { inviteAt, invitePlace, inviteCityId } = interview;
  const city = getCity(inviteCityId);
  const isInOtherZone = -new Date(inviteAt).getTimezoneOffset() !== city.utcOffsetMinutes;

  return (
    <Column gap="xs">
      <Text variant="bodyStrong" bold tone={isActive ? 'default' : 'secondary'}>
        {formatCityDateTime(inviteAt, city)}
      </Text>
      {invitePlace ? <DetailLine icon="location-outline" text={invitePlace} /> : null}
      {isInOtherZone && (
        <DetailLine icon="time-outline" text={t('localTime', { city: formatCityName(city) })} />
      )}
    </Column>
  );
}
