import type { PressableProps } from 'react-native';

/** On the web a Pressable answers Space only as a button, yet checkboxes and radios must too. */
export function toggledBy(onPress: () => void): PressableProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return { onPress, onKeyDown } as unknown as PressableProps;
}
