import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * @typedef {{label: string, onPress: () => unknown, icon?: string, description?: string,
 *   destructive?: boolean, disabled?: boolean}} MenuAction
 */

/**
 * A menu. The chosen action runs after the sheet has hidden, so it may open a dialog or a picker.
 * Falsy entries of `actions` are skipped.
 * @param {{visible: boolean, onClose: () => void, actions: (MenuAction | false | null)[],
 *   title?: string}} props
 * @returns {import('react').ReactNode}
 */
export function ActionSheet({ visible, onClose, title, actions }) {
  const { t } = useTranslation('ui');
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={runChosenAction}
      title={title ?? t('actions')}
      padded={false}
    >
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          destructive={action.destructive}
          disabled={action.disabled}
          chevron={false}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}
