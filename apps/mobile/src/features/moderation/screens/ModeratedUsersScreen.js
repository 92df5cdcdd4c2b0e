import { normalizeContact } from '@podmoga/domain';
import {
  Column,
  EmptyState,
  PagedList,
  Screen,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { SearchField } from '@podmoga/mobile/core/forms/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratedUserCard } from '../components/ModeratedUserCard.js';
import { useModeratedUsers } from '../hooks/useModeratedUsers.js';

/**
 * Lists the blocked accounts, and finds any account by its phone number or e-mail address.
 * @returns {import('react').ReactNode}
 */
export function ModeratedUsersScreen() {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const contact = normalizeContact(searchText);
  const query = useModeratedUsers(contact);
  const listKey = contact ? 'search' : 'blockedList';

  return (
    <Screen title={t('users.title')}>
      <Column gap="xs" style={styles.search}>
        <SearchField
          label={t('users.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
          inputMode="email"
          autoCapitalize="none"
        />
        {searchText.trim() !== '' && !contact && (
          <Text variant="secondary" tone="secondary">
            {t('users.searchHint')}
          </Text>
        )}
      </Column>
      <PagedList
        query={query}
        items={query.data}
        header={
          query.data?.length > 0 && (
            <Text role="heading" variant="label" tone="secondary">
              {t(`users.${listKey}.heading`)}
            </Text>
          )
        }
        renderItem={({ item }) => <ModeratedUserCard detailed user={item} />}
        empty={
          <EmptyState
            icon={contact ? 'search' : 'people-outline'}
            title={t(`users.${listKey}.emptyTitle`)}
            message={t(`users.${listKey}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
