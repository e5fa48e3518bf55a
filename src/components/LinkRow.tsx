import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { colors } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  title: string;
  icon: IconName;
  url: string;
}

/** A row for a ListCard, which opens `url` outside the app. */
export function LinkRow({ title, icon, url }: LinkRowProps): ReactElement {
  return (
    <ListRow
      role="link"
      title={title}
      leading={<Icon name={icon} />}
      trailing={<Icon name="open-in-new" color={colors.secondaryText} />}
      onPress={() => Linking.openURL(url)}
    />
  );
}
