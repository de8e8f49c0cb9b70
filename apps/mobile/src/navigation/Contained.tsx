import { reloadAppAsync } from 'expo';
import { Component, type ReactNode, Suspense } from 'react';
import { LoadState, Screen } from '../ui/Screen';

function Failed(): ReactNode {
  return (
    <Screen title="IVF Companion">
      <LoadState
        query={{ isPending: false, error: new Error(), refetch: () => reloadAppAsync() }}
      />
    </Screen>
  );
}

/** Waits for a screen's code. One that cannot be fetched or drawn takes no other screen with it. */
export class Contained extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <Failed /> : <Suspense>{this.props.children}</Suspense>;
  }
}
