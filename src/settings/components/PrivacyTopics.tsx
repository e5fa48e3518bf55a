import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { accent, palette, spacing } from '../../constants/theme';

interface Topic {
  title: string;
  text: string;
  icon: IconName;
  color: string;
  tint?: string;
}

const TOPICS: Topic[] = [
  {
    title: 'Your training stays with you',
    text: 'Your logs, records, schedules and settings are never sent to us. Repertoire has no ads, analytics or tracking.',
    icon: 'shield-check',
    ...accent,
  },
  {
    title: 'When you sign in',
    text: 'Our server gets your email address, to send you a code. It keeps the address while you have an account, and for about an hour after sending a code.',
    icon: 'email-outline',
    color: palette.yellow.color,
  },
  {
    title: 'When you share a workout',
    text: 'Our server stores that workout and its exercises, with their instructions, notes and photos. Photos carry no location. Anyone with the code can save a copy. Revoking the code deletes the workout from our server.',
    icon: 'share-variant-outline',
    color: palette.pink.color,
  },
  {
    title: 'When you import a workout',
    text: 'Our server gets the code you entered. Like any website, it sees your IP address when you import, sign in or open Share.',
    icon: 'tray-arrow-down',
    color: palette.blue.color,
  },
  {
    title: 'When you subscribe',
    text: 'Your app store takes the payment. Repertoire only asks it for the price and about your trial or subscription.',
    icon: 'star-four-points',
    color: palette.purple.color,
  },
  {
    title: 'When you back up',
    text: 'An export goes only where you send it. It has no password, so keep it somewhere private. Your phone’s own iCloud or Google backup may also include your data.',
    icon: 'folder-zip-outline',
    color: palette.teal.color,
  },
];

export function PrivacyTopics(): ReactElement[] {
  return TOPICS.map(({ title, text, icon, color, tint }) => (
    <Card key={title} tint={tint} style={styles.card}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <Caption variant="callout">{text}</Caption>
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.xs },
});
