import { AVAILABILITY, getCity } from '@podmoga/domain';
import {
  Card,
  Column,
  Icon,
  Row,
  Section,
  Tag,
  TagRow,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

import { useCertificates } from '../hooks/useCertificates.js';
import { useWorkerLabels } from '../hooks/useWorkerLabels.js';
import { CertificateList } from './CertificateList.js';
import { WorkerHeader } from './WorkerHeader.js';

const AVAILABILITY_TAGS = {
  [AVAILABILITY.LOOKING]: { tone: 'success', icon: 'checkmark-circle' },
  [AVAILABILITY.SIDE_JOBS]: { tone: 'info', icon: 'time' },
  [AVAILABILITY.NOT_LOOKING]: { tone: 'warning', icon: 'pause-circle' },
};

function AboutSection({ worker }) {
  const { t } = useTranslation('profile');
  const labels = useWorkerLabels(worker);
  const licence = worker.hasLicence ? [t('fields.hasLicence')] : [];
  const facts = new Set([...labels.specialties, ...labels.schedules, ...licence]);
  return (
    <Section title={t('fields.about')}>
      {worker.about ? <Text>{worker.about}</Text> : null}
      <TagRow>
        <Tag label={labels.availability} {...AVAILABILITY_TAGS[worker.availability]} />
        {labels.availableFrom && <Tag tone="info" icon="calendar" label={labels.availableFrom} />}
        {[...facts].map((fact) => (
          <Tag key={fact} label={fact} />
        ))}
      </TagRow>
    </Section>
  );
}

function FactsSection({ worker }) {
  const { t } = useTranslation('profile');
  const { formatCityName } = useFormat();
  const languages = worker.languages.map((language) => t(`common:spokenLanguage.${language}`));
  const facts = [
    ['location-outline', t('fields.city'), formatCityName(getCity(worker.cityId))],
    ['school-outline', t('fields.education'), worker.education],
    ['language-outline', t('fields.languages'), languages.join(' · ')],
    ['flag-outline', t('fields.citizenship'), worker.citizenship],
    ['color-palette-outline', t('fields.hobbies'), worker.hobbies],
  ].filter(([, , value]) => value);
  return (
    <Section title={t('view.details')}>
      <Card>
        {facts.map(([icon, label, value]) => (
          <Row key={label} accessible gap="md" align="flex-start">
            <Icon name={icon} size={22} tone="primary" />
            <Column gap="none" flex>
              <Text variant="secondary" tone="secondary">
                {label}
              </Text>
              <Text>{value}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function CertificatesSection({ workerId }) {
  const { t } = useTranslation('profile');
  const query = useCertificates(workerId);
  if (!query.isLoadingError && !query.data?.length) return null;
  return (
    <Section title={t('certificates.title')}>
      <Card>
        <CertificateList query={query} />
      </Card>
    </Section>
  );
}

/**
 * Everything that other users see of a profile.
 * @param {object} props
 * @param {import('@podmoga/domain').WorkerProfile} props.worker
 * @param {import('./WorkerHeader.js').WorkerDistance | null} [props.distance]
 * @param {import('react').ReactNode} [props.reviews] Shown after the about section.
 * @returns {import('react').ReactNode}
 */
export function WorkerDetails({ worker, distance = null, reviews }) {
  return (
    <>
      <WorkerHeader worker={worker} distance={distance} />
      <AboutSection worker={worker} />
      {reviews}
      <FactsSection worker={worker} />
      <CertificatesSection workerId={worker.id} />
    </>
  );
}
