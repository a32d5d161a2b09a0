import {useNavigation} from '@react-navigation/native';

/**
 * Navigation that closes the current screen after an async action. Each
 * function does nothing once the user has left the screen, because the stack
 * would apply it to whichever screen is then on top.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  return {
    goBack: () => navigation.isFocused() && navigation.goBack(),
    popToTop: () => navigation.isFocused() && navigation.popToTop(),
    replaceScreen: (name, params) =>
      navigation.isFocused() && navigation.replace(name, params),
  };
}
