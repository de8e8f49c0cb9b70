import type { ReactNode, Ref } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { commonWording, useWording } from './language';
import { Line, Row, Stack } from './layout';
import { Banner } from './notices';
import { Text } from './Text';
import { COLUMN, space, TARGET, useColours } from './theme';

interface Props {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  onRefresh?: () => unknown;
  /** Uses the whole width, as the hub's tables do. */
  wide?: boolean;
  /** The children scroll by themselves. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  action,
  onRefresh,
  wide,
  fixed,
  scrollRef,
  children,
}: Props): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const words = useWording(commonWording);
  const paddingBottom = fixed ? 0 : space.xxl + insets.bottom;
  const column = (
    <Stack
      gap="l"
      grow={fixed}
      style={{
        width: '100%',
        maxWidth: wide ? undefined : COLUMN,
        alignSelf: 'center',
        padding: space.l,
        paddingBottom,
      }}
    >
      <Row style={{ minHeight: TARGET }}>
        {onBack && <Button kind="quiet" icon="back" iconOnly label={words.back} onPress={onBack} />}
        <Row grow wrap style={{ rowGap: 0 }}>
          <Text role="heading" size="title" style={{ flexGrow: 1, maxWidth: '100%' }}>
            {title}
          </Text>
          {action}
        </Row>
      </Row>
      {children}
    </Stack>
  );
  const refresh = onRefresh && (
    <RefreshControl refreshing={false} onRefresh={() => void onRefresh()} />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colours.ground, paddingTop: insets.top }}
    >
      {fixed ? (
        column
      ) : (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" refreshControl={refresh}>
          {column}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

/** A query's loading and error states. Whatever it already holds stays visible below. */
export function LoadState({
  query,
  warning,
}: {
  /** What follows from a failure, said in the same banner. */
  warning?: string;
  query: {
    isPending: boolean;
    error: (Error & { outdated?: true }) | null;
    refetch: () => unknown;
  };
}): ReactNode {
  const colours = useColours();
  const words = useWording(commonWording);
  if (query.error?.outdated) return <Banner tone="red" text={words.outdated} />;
  if (query.error) {
    const retry = <Button kind="quiet" label={words.retry} onPress={() => query.refetch()} />;
    return (
      <Banner
        tone="amber"
        text={warning ? `${words.loadFailed}\n${warning}` : words.loadFailed}
        action={retry}
      />
    );
  }
  return query.isPending && <ActivityIndicator aria-label={words.loading} color={colours.accent} />;
}

export function Empty({ text }: { text: string }): ReactNode {
  return (
    <Line>
      <Text colour="muted">{text}</Text>
    </Line>
  );
}
