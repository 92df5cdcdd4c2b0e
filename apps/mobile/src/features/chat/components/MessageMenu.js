import { ActionSheet } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

/**
 * The actions of a long-pressed message. The system's share sheet also copies text.
 * @param {{menu: ReturnType<import('../hooks/useMessageMenu.js').useMessageMenu>}} props
 * @returns {import('react').ReactNode}
 */
export function MessageMenu({ menu: { message, sheetProps, reportMessage } }) {
  const { t } = useTranslation('chat');
  const actions = [
    {
      icon: 'share-outline',
      label: t('message.share'),
      onPress: () => Share.share({ message: message.text || message.invitePlace }),
    },
    message?.deliveryStatus === null && {
      icon: 'flag-outline',
      label: t('message.report'),
      destructive: true,
      onPress: () => reportMessage(message),
    },
  ];
  return <ActionSheet {...sheetProps} title={t('message.menu')} actions={actions} />;
}
