import { useNavigation } from '@react-navigation/native';

/**
 * For the end of a request, by which time the user may have left. A plain `goBack` would then
 * close whichever screen is on top.
 * @returns {() => void} Closes the calling screen if it still has the focus.
 */
export function useCloseScreen() {
  const navigation = useNavigation();

  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
