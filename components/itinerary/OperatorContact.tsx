import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { Island, Provenance } from '../../lib/timetable/datasetSchema';
import { Icon, ListRow, RowGroup, useShowToast, type IconName } from '../ui';

interface ContactLink {
  icon: IconName;
  text: string;
  url: string;
}

function listContactLinks({ phone, email, website }: Provenance['operatorContact']): ContactLink[] {
  const links: ContactLink[] = [];
  if (phone) links.push({ icon: 'call', text: phone, url: `tel:${phone.replace(/[^\d+]/g, '')}` });
  if (email) links.push({ icon: 'mail', text: email, url: `mailto:${email}` });
  if (website) links.push({ icon: 'globe', text: website.replace(/^https?:\/\/|\/$/g, ''), url: website });
  return links;
}

interface OperatorContactProps {
  island: Pick<Island, 'operatorName'>;
  provenance: Pick<Provenance, 'operatorContact'>;
}

export function OperatorContact({ island: { operatorName }, provenance }: OperatorContactProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const links = listContactLinks(provenance.operatorContact);

  function openLink({ text, url }: ContactLink) {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('itinerary.contact.failed', { contact: text }), isError: true }),
    );
  }

  return (
    <RowGroup>
      {links.length === 0 && (
        <ListRow icon="bus" iconTone="neutral" title={operatorName} subtitle={t('itinerary.contact.none')} />
      )}
      {links.map((link) => (
        <ListRow
          key={link.url}
          role="link"
          icon={link.icon}
          iconTone="neutral"
          // Zero-width spaces let a long email address wrap at its "@".
          title={link.text.replace('@', '\u200B@\u200B')}
          label={`${link.text}, ${operatorName}`}
          subtitle={operatorName}
          trailing={<Icon name="open-outline" size={18} color="onSurfaceMuted" />}
          onPress={() => openLink(link)}
        />
      ))}
    </RowGroup>
  );
}
