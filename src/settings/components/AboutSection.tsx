import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { APP_VERSION, LEGAL_LINKS } from '../../constants/appConfig';
import { colors } from '../../constants/theme';

const LINKS = [
  {
    title: 'Privacy policy',
    icon: 'shield-lock-outline',
    url: LEGAL_LINKS.privacyUrl,
  },
  {
    title: 'Terms of use',
    icon: 'file-document-outline',
    url: LEGAL_LINKS.termsUrl,
  },
] as const;

export function AboutSection({
  onOpenPrivacy,
}: {
  onOpenPrivacy: () => void;
}): ReactElement {
  return (
    <Section title="About">
      <ListCard>
        <ListRow
          title="What leaves your phone"
          leading={<Icon name="cellphone-lock" />}
          onPress={onOpenPrivacy}
        />
        {LINKS.map(({ title, icon, url }) => (
          <ListRow
            key={title}
            role="link"
            title={title}
            leading={<Icon name={icon} />}
            trailing={<Icon name="open-in-new" color={colors.secondaryText} />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
        <ListRow
          title="Version"
          leading={<Icon name="information-outline" />}
          value={APP_VERSION}
        />
      </ListCard>
    </Section>
  );
}
