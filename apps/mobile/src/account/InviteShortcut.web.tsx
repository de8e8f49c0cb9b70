import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { useWidth } from '../ui/theme';
import { appLink } from './invite-link';
import type { ShortcutProps } from './InviteShortcut';
import { accountWording } from './wording';

/** In a phone's browser, hands the invite on to the app. */
export function InviteShortcut({ code }: ShortcutProps): ReactNode {
  const words = useWording(accountWording);
  const phone = useWidth() === 'phone';
  return (
    phone &&
    code !== '' && (
      <Button
        label={words.openInApp}
        onPress={() => location.assign(appLink({ server: location.origin, code }))}
      />
    )
  );
}
