import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Stack } from './layout';

/**
 * Holds back a list that opens part-way down until it has room. A browser may mount a screen while it
 * is still hidden, where scrolling does nothing, and the list would then show its first row.
 */
export function WhenSized({ children }: { children: ReactNode }): ReactNode {
  const [sized, setSized] = useState(Platform.OS !== 'web');
  return (
    <Stack grow onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSized(true)}>
      {sized && children}
    </Stack>
  );
}
