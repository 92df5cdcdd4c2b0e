import { REPORT_TARGET_TYPE } from '@podmoga/domain';
import { useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

/**
 * The state of the one menu that all messages of a thread share.
 * @param {string} conversationId
 * @returns {{message: object | null, sheetProps: object, open: (message: object) => void, reportMessage: (message: object) => void}}
 */
export function useMessageMenu(conversationId) {
  const navigation = useNavigation();
  const disclosure = useDisclosure();
  const [message, setMessage] = useState(null);
  return {
    message,
    sheetProps: disclosure.sheetProps,
    open(selectedMessage) {
      setMessage(selectedMessage);
      disclosure.open();
    },
    reportMessage: ({ id }) =>
      navigation.navigate('CreateReport', {
        targetType: REPORT_TARGET_TYPE.MESSAGE,
        targetId: id,
        conversationId,
      }),
  };
}
