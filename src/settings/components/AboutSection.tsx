import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { APP_VERSION, LEGAL_LINKS } from '../../constants/appConfig';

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
        <LinkRow
          title="Privacy policy"
          icon="shield-lock-outline"
          url={LEGAL_LINKS.privacyUrl}
        />
        <LinkRow
          title="Terms of use"
          icon="file-document-outline"
          url={LEGAL_LINKS.termsUrl}
        />
        <ListRow
          title="Version"
          leading={<Icon name="information-outline" />}
          value={APP_VERSION}
        />
      </ListCard>
    </Section>
  );
}
