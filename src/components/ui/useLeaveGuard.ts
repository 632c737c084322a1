import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useAsk } from './Questions';
import { goBack } from './goBack';

/** Asks before a screen with unsaved typing is left. Returns the way to leave after saving. */
export function useLeaveGuard(unsaved: boolean): (leave?: () => void) => void {
  const ask = useAsk();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      saved.current ||
      (await ask({
        title: 'Discard your changes?',
        message: 'What you typed here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return (leave = goBack) => {
    saved.current = true;
    leave();
  };
}
