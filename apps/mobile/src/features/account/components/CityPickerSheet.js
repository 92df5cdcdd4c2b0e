import { searchCities } from '@podmoga/domain';
import { EmptyState, RadioRow, Sheet } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { SearchField } from '@podmoga/mobile/core/forms/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

function CityList({ selectedCityId, onSelect }) {
  const { t } = useTranslation('account');
  const { formatCityName } = useFormat();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('city.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        data={searchCities(searchText)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={14}
        style={styles.list}
        renderItem={({ item: city }) => (
          <RadioRow
            title={formatCityName(city)}
            subtitle={t(`city.country.${city.country}`)}
            selected={city.id === selectedCityId}
            onPress={() => onSelect(city.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            compact
            icon="location-outline"
            title={t('city.emptyTitle')}
            message={t('city.emptyMessage')}
            style={styles.empty}
          />
        }
      />
    </>
  );
}

/**
 * A searchable list of the covered cities. It closes after a choice.
 * @param {{visible: boolean, selectedCityId: string | null, onSelect: (cityId: string) => void,
 *   onClose: () => void}} props
 * @returns {import('react').ReactElement}
 */
export function CityPickerSheet({ visible, selectedCityId, onSelect, onClose }) {
  const { t } = useTranslation('account');

  function selectCity(cityId) {
    onSelect(cityId);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('city.label')} scroll={false} fullHeight>
      <CityList selectedCityId={selectedCityId} onSelect={selectCity} />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { flexGrow: 1, flexBasis: 0 },
  empty: { paddingHorizontal: spacing.screen },
}));
