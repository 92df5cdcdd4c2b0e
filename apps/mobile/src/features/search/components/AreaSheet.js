import { SEARCH_ORIGIN } from '@podmoga/domain';
import {
  Button,
  ListGroup,
  ListRow,
  RadioRow,
  Sheet,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { ChipSelect, Field } from '@podmoga/mobile/core/forms/index.js';
import { LocationPicker } from '@podmoga/mobile/features/location/components/LocationPicker.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ORIGIN_ICONS } from '../originIcons.js';
import { getRadiusOptions } from '../radiusOptions.js';

const { DEVICE, HOME, MAP_POINT } = SEARCH_ORIGIN;

function OriginChoice({ search: { settings, home, setOriginKind }, onPickPoint }) {
  const { t } = useTranslation('search');
  const homeSource = home.isFromProfile ? 'profileHome' : 'storedHome';
  const options = [
    { kind: DEVICE, onPress: () => setOriginKind(DEVICE) },
    {
      kind: HOME,
      subtitle: t(`area.${home.point ? homeSource : 'noHome'}`),
      onPress: () => (home.point ? setOriginKind(HOME) : onPickPoint(HOME)),
    },
    { kind: MAP_POINT, onPress: () => onPickPoint(MAP_POINT) },
  ];

  return (
    <Field label={t('area.origin')}>
      <ListGroup>
        {options.map(({ kind, ...option }) => (
          <RadioRow
            key={kind}
            icon={`${ORIGIN_ICONS[kind]}-outline`}
            title={t(`origin.${kind}`)}
            selected={settings.originKind === kind}
            {...option}
          />
        ))}
        {settings.originKind === HOME && home.point && !home.isFromProfile && (
          <ListRow
            icon="create-outline"
            title={t('area.changeHome')}
            onPress={() => onPickPoint(HOME)}
          />
        )}
      </ListGroup>
    </Field>
  );
}

/**
 * Chooses the radius and the origin. Each choice applies at once.
 * @param {{search: import('../hooks/useSearch.js').Search, visible: boolean,
 *   onClose: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function AreaSheet({ search, visible, onClose }) {
  const { t } = useTranslation('search');
  const { criteria, city, home } = search;
  const picker = useDisclosure();
  const [pickedKind, setPickedKind] = useState(null);

  function startPicking(kind) {
    setPickedKind(kind);
    onClose();
  }

  function closePicker() {
    setPickedKind(null);
    picker.close();
  }

  function applyPoint(point) {
    if (pickedKind === HOME) {
      home.setPoint(point);
      search.setOriginKind(HOME);
    } else {
      search.setCriteriaWithOrigin({ ...criteria, origin: point });
    }
  }

  return (
    <>
      <Sheet
        title={t('area.title')}
        visible={visible}
        onClose={onClose}
        // iOS presents one modal at a time.
        onHidden={() => pickedKind && picker.open()}
        footer={<Button label={t('common:action.done')} onPress={onClose} />}
      >
        <Field label={t('filter.radius')}>
          <ChipSelect
            label={t('filter.radius')}
            options={getRadiusOptions(t)}
            value={criteria.radiusKm}
            onChange={(radiusKm) => search.setCriteria({ ...criteria, radiusKm })}
          />
        </Field>
        <OriginChoice search={search} onPickPoint={startPicking} />
      </Sheet>
      <LocationPicker
        visible={picker.sheetProps.visible}
        onClose={closePicker}
        city={city}
        point={pickedKind === HOME ? home.point : criteria.origin}
        onSelect={applyPoint}
      />
    </>
  );
}
