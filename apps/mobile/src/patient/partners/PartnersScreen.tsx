import { MAX_PARTNERS, type PartnerInvite } from '@ivf/contract/partners';
import type { Partner } from '@ivf/domain/partners/records';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { webLink } from '../../account/invite-link';
import { usePlan } from '../../data/plan';
import { useConnection } from '../../data/session';
import { useBack } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useFormats } from '../../ui/formats';
import { useWording } from '../../ui/language';
import { Section } from '../../ui/layout';
import { LinkLine } from '../../ui/LinkLine';
import { QrCode } from '../../ui/QrCode';
import { LoadState, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PartnerSheet } from './PartnerSheet';
import { partnerWording } from './wording';

function InviteSheet({
  invite: { code, signInName, expiresAt },
  onClose,
}: {
  invite: PartnerInvite;
  onClose: () => void;
}): ReactNode {
  const words = useWording(partnerWording);
  const formats = useFormats('own');
  const link = webLink({ server: useConnection().serverUrl, code });
  const [copied, setCopied] = useState(false);
  return (
    <Sheet title={words.invite} onClose={onClose}>
      <Text>{words.handOver}</Text>
      <QrCode label={words.qr} value={link} />
      <Button
        kind="main"
        label={copied ? words.copied : words.copy}
        onPress={() => setStringAsync(link).then(setCopied)}
      />
      <Section>
        <Fact label={words.code} value={code} />
        <Fact label={words.signInName} value={signInName} />
        <Fact label={words.until} value={formats.moment(expiresAt)} />
      </Section>
    </Sheet>
  );
}

export function PartnersScreen(): ReactNode {
  const words = useWording(partnerWording);
  const { plan, query } = usePlan();
  const [open, setOpen] = useState<{ partner?: Partner } | PartnerInvite | null>(null);
  const onClose = (): void => setOpen(null);
  return (
    <Screen title={words.partners} onBack={useBack()} onRefresh={query.refetch}>
      <Text colour="muted">{words.intro}</Text>
      <LoadState query={query} />
      <Section>
        {plan?.partners.map((partner) => (
          <LinkLine
            key={partner.id}
            title={partner.displayName}
            about={`${partner.joinedAt ? words.joined : words.invited} · ${partner.signInName}`}
            onPress={() => setOpen({ partner })}
          />
        ))}
      </Section>
      {plan && plan.partners.length < MAX_PARTNERS && (
        <Button kind="main" icon="invite" label={words.invite} onPress={() => setOpen({})} />
      )}
      {open &&
        ('code' in open ? (
          <InviteSheet invite={open} onClose={onClose} />
        ) : (
          <PartnerSheet {...open} onInvited={setOpen} onClose={onClose} />
        ))}
    </Screen>
  );
}
