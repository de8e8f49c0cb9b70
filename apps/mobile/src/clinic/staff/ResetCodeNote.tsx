import type { ResetCode } from '@ivf/contract/staff';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';

export function ResetCodeNote({ code, expiresAt }: ResetCode): ReactNode {
  const formats = useFormats();
  return (
    <>
      <Section>
        <Fact label="Reset code" value={code} />
        <Fact label="Works once, until" value={formats.moment(expiresAt)} />
      </Section>
      <Hint>
        Whoever has this code can take over the account, so be sure who is asking. It is entered
        under “Forgot your password?” on the sign-in screen.
      </Hint>
      <Button label="Copy code" onPress={() => setStringAsync(code)} />
    </>
  );
}
