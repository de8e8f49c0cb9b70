import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { commonWording, useWording } from './language';
import { Row, Stack } from './layout';
import { Hint, Text } from './Text';
import { COLUMN, radius, space, useColours, useWidth } from './theme';

/** The lock screen, while there is one. An open sheet floats above everything, so it shows it too. */
export const CoverContext = createContext<ReactNode>(null);

/** The patient whom a sheet is about, since it covers her name. */
export const SubjectContext = createContext<string | undefined>(undefined);

/** A bottom sheet on a phone, and a dialog on anything wider. Render it only while it is open. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const words = useWording(commonWording);
  const phone = useWidth() === 'phone';
  const subject = use(SubjectContext);
  const cover = use(CoverContext);
  return (
    <Modal
      transparent
      aria-label={cover ? words.locked : title}
      onRequestClose={cover ? () => undefined : onClose}
    >
      {cover}
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          display: cover ? 'none' : 'flex',
          backgroundColor: colours.scrim,
          alignItems: 'center',
          justifyContent: phone ? 'flex-end' : 'center',
        }}
      >
        <Stack
          gap="none"
          style={[
            {
              width: '100%',
              maxWidth: COLUMN,
              maxHeight: '92%',
              backgroundColor: colours.ground,
              borderRadius: radius.surface,
            },
            phone && {
              borderBottomLeftRadius: 0,
              borderBottomRightRadius: 0,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <Row style={{ padding: space.s, paddingLeft: space.l }}>
            <Stack grow gap="none">
              <Text role="heading" aria-level={2} size="heading">
                {title}
              </Text>
              {subject !== undefined && <Hint>{subject}</Hint>}
            </Stack>
            <Button kind="quiet" icon="close" iconOnly label={words.close} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: space.l, paddingTop: 0, gap: space.l }}
          >
            {children}
          </ScrollView>
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}
