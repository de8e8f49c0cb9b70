import { catalogue } from '@ivf/domain/wording';
import type { ReactNode } from 'react';
import { useNewVersion } from '../device/new-version';
import { Button } from '../ui/Button';
import { useWording } from '../ui/language';
import { Banner } from '../ui/notices';

const wording = catalogue({
  en: { ready: 'A new version of the app is ready.', start: 'Reload' },
  es: { ready: 'Hay una versión nueva de la app.', start: 'Recargar' },
});

export function NewVersion(): ReactNode {
  const words = useWording(wording);
  const { start } = useNewVersion();
  return (
    start && (
      <Banner
        text={words.ready}
        action={<Button kind="quiet" label={words.start} onPress={start} />}
      />
    )
  );
}
