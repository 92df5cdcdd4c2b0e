import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Holds whether a sheet is open. Pass `open` to its button and spread `sheetProps` on the sheet.
 * @returns {{open: () => void, close: () => void,
 *   sheetProps: {visible: boolean, onClose: () => void}}}
 */
export function useDisclosure() {
  const [visible, setVisible] = useState(false);
  return useMemo(() => {
    function open() {
      // iOS would otherwise restore the keyboard, and scroll to its field, when the sheet closes.
      Keyboard.dismiss();
      setVisible(true);
    }

    const close = () => setVisible(false);
    return { open, close, sheetProps: { visible, onClose: close } };
  }, [visible]);
}
