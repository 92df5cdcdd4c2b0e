import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../errors/index.js';
import { ConfirmDialog } from './ConfirmDialog.js';
import { Toast } from './Toast.js';

const CommandsContext = createContext(null);
const OverlayContext = createContext(null);

function useConfirmDialog() {
  const [request, setRequest] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback((options) => {
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    resolveRef.current?.(false);
    setRequest({ options, answer: null });
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveAnswer() {
    // The dialog also unmounts, unanswered, when it moves to another outlet.
    if (request.answer !== null) {
      resolveRef.current(request.answer);
      setRequest(null);
    }
  }

  const dialog = request && (
    <ConfirmDialog
      options={request.options}
      visible={request.answer === null}
      onAnswer={(answer) => setRequest({ ...request, answer: request.answer ?? answer })}
      onHidden={resolveAnswer}
    />
  );
  return { confirm, dialog };
}

function useToastMessage() {
  const [current, setCurrent] = useState(null);

  const showToast = useCallback((toastProps) => {
    setCurrent((previous) => ({ toastProps, id: (previous?.id ?? 0) + 1 }));
  }, []);

  const toast = current && (
    <Toast key={current.id} {...current.toastProps} onDismiss={() => setCurrent(null)} />
  );
  return { showToast, toast };
}

/**
 * Shows the confirm dialog and the toast if this is the outlet that mounted last. Each modal holds
 * one, because a native modal covers the root view and iOS presents only from the topmost modal.
 * @returns {import('react').ReactNode}
 */
export function FeedbackOutlet() {
  const outletId = useId();
  const { registerOutlet } = use(CommandsContext);
  const { activeOutletId, overlay } = use(OverlayContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);
  return activeOutletId === outletId ? overlay : null;
}

/**
 * Provides `useConfirm` and `useToast`.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function FeedbackProvider({ children }) {
  const { confirm, dialog } = useConfirmDialog();
  const { showToast, toast } = useToastMessage();
  const [outletIds, setOutletIds] = useState([]);

  const commands = useMemo(() => {
    function registerOutlet(outletId) {
      setOutletIds((ids) => [...ids, outletId]);
      return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
    }
    return { confirm, showToast, registerOutlet };
  }, [confirm, showToast]);

  const overlay = (
    <>
      {toast}
      {dialog}
    </>
  );

  return (
    <CommandsContext value={commands}>
      <OverlayContext value={{ overlay, activeOutletId: outletIds[outletIds.length - 1] }}>
        {children}
        {outletIds.length === 0 && overlay}
      </OverlayContext>
    </CommandsContext>
  );
}

/**
 * Returns a function that asks a question and resolves with the answer once the dialog has hidden.
 * @returns {(options: import('./ConfirmDialog.js').ConfirmOptions) => Promise<boolean>}
 */
export function useConfirm() {
  return use(CommandsContext).confirm;
}

/**
 * Returns functions that show a brief message: `show` for a success, `showError` for a thrown
 * error or a ready text.
 * @returns {{show: (message: string, options?: {action?: object}) => void,
 *   showError: (error: unknown) => void}}
 */
export function useToast() {
  const { t } = useTranslation('ui');
  const { showToast } = use(CommandsContext);
  return useMemo(
    () => ({
      show: (message, options) => showToast({ message, action: options?.action }),
      showError: (error) =>
        showToast({
          message: typeof error === 'string' ? error : getErrorMessage(t, error),
          isError: true,
        }),
    }),
    [showToast, t],
  );
}
