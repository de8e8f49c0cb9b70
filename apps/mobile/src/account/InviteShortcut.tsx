import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';
import { Sheet } from '../ui/Sheet';
import { type InviteLink, readInviteLink } from './invite-link';
import { accountWording } from './wording';

export interface ShortcutProps {
  code: string;
  onInvite: (invite: InviteLink) => void;
}

/** Saves her typing the address and the code. */
export function InviteShortcut({ onInvite }: ShortcutProps): ReactNode {
  const words = useWording(accountWording);
  const [permission, askPermission] = useCameraPermissions();
  const [state, setState] = useState<'closed' | 'scanning' | 'wrong'>('closed');

  function scanned({ data }: { data: string }): void {
    const invite = readInviteLink(data);
    setState(invite ? 'closed' : 'wrong');
    if (invite) onInvite(invite);
  }

  return (
    <>
      <Button label={words.scan} onPress={() => askPermission().then(() => setState('scanning'))} />
      {state !== 'closed' && (
        <Sheet title={words.scan} onClose={() => setState('closed')}>
          {permission?.granted ? (
            <CameraView
              testID="camera"
              style={{ aspectRatio: 1 }}
              barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
              onBarcodeScanned={scanned}
            />
          ) : (
            <Banner tone="amber" text={words.noCamera} />
          )}
          {state === 'wrong' && <Banner tone="amber" text={words.notInvite} />}
        </Sheet>
      )}
    </>
  );
}
