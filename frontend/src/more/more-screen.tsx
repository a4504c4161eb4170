import { mayCall } from '@pabal/contract/core/endpoint';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '@/src/api/session';
import { signOutSafely } from '@/src/auth/sign-in-and-out';
import { Button } from '@/src/components/button';
import { Badge } from '@/src/components/capsule';
import { Card, FeaturedCard, Section } from '@/src/components/card';
import { copyText } from '@/src/components/copy-text';
import { Column, Inline } from '@/src/components/layout';
import { attempt } from '@/src/components/overlays/toasts';
import { Row } from '@/src/components/row';
import { Screen } from '@/src/components/screens/screen';
import { Text } from '@/src/components/text';
import { useCounts } from '@/src/home/use-counts';
import { dotted } from '@/src/i18n/format';
import { PermissionBanner } from '@/src/notifications/permission-banner';
import { CompanyDialog } from '@/src/orgs/company-switcher';
import { MemberCapsules } from '@/src/orgs/member-capsules';
import { useStrings } from './strings';

const menus = {
  services: [
    { name: 'notices', href: '/notices', icon: 'megaphone-outline', for: 'staff' },
    { name: 'communities', href: '/communities', icon: 'chatbubbles-outline', for: 'member' },
    { name: 'faxSms', href: '/fax-sms', icon: 'print-outline', for: 'staff' },
    { name: 'contacts', href: '/contacts', icon: 'book-outline', for: 'staff' },
  ],
  administration: [
    { name: 'members', href: '/members', icon: 'people-outline', for: 'admin' },
    { name: 'departments', href: '/departments', icon: 'git-network-outline', for: 'admin' },
    { name: 'organization', href: '/more/organization', icon: 'business-outline', for: 'admin' },
  ],
  account: [
    { name: 'profile', href: '/more/profile', icon: 'person-outline', for: 'member' },
    { name: 'password', href: '/more/password', icon: 'key-outline', for: 'member' },
    { name: 'notifications', href: '/more/notifications', icon: 'notifications-outline', for: 'member' },
  ],
} as const;

function Menu({ name, children }: { name: keyof typeof menus; children?: ReactNode }) {
  const t = useStrings();
  const { role } = useIdentity().member;
  const { waiting, unused } = useCounts();
  const places = menus[name].filter((place) => mayCall(role, place.for) && !unused.includes(place.href));
  if (places.length === 0) return null;
  return (
    <Section title={t(name)}>
      {places.map((place) => (
        <Row
          key={place.name}
          icon={place.icon}
          title={t(place.name)}
          second={t(`${place.name}Hint`)}
          cells={<Badge count={waiting[place.href]} />}
          onPress={() => router.push(place.href)}
        />
      ))}
      {children}
    </Section>
  );
}

function OrgCodeCard({ code, loginId }: { code: string; loginId: string }) {
  const t = useStrings();
  return (
    <Card>
      <Inline>
        <Column grow gap="none">
          <Text variant="label">{t('orgCode')}</Text>
          <Text variant="screenTitle" selectable>
            {code}
          </Text>
        </Column>
        <Button small kind="outline" icon="copy-outline" label={t('copy')} onPress={() => copyText(code)} />
      </Inline>
      <Text variant="second">{t('orgCodeHint', { loginId })}</Text>
    </Card>
  );
}

// Whoever signs in next starts at Home, not here.
const leave = async () => (await signOutSafely()) && router.dismissTo('/sign-in');

export function MoreScreen() {
  const t = useStrings();
  const { member, org } = useIdentity();
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <Screen title={t('more')} maxWidth={720}>
      <FeaturedCard namesTab={false} headline={member.name} capsules={<MemberCapsules member={member} />}>
        <Text variant="second">{dotted(org?.name, member.email)}</Text>
      </FeaturedCard>
      <PermissionBanner />
      {org && <OrgCodeCard code={org.code} loginId={member.loginId ?? ''} />}
      <Menu name="services" />
      <Menu name="administration" />
      <Menu name="account">
        <Row
          icon="swap-horizontal"
          title={t('switchCompany')}
          second={t('switchCompanyHint')}
          onPress={() => setIsSwitching(true)}
        />
      </Menu>
      <Button
        kind="outline"
        tone="red"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={() => attempt(leave)}
      />
      {isSwitching && <CompanyDialog onClose={() => setIsSwitching(false)} />}
    </Screen>
  );
}
