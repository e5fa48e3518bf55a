import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Caption } from '../Caption';
import { Card } from '../Card';
import type { DialogContent } from './DialogContext';

interface AlertCardProps {
  content: DialogContent;
  onClose: (optionIndex: number) => void;
}

export function AlertCard({
  content: { title, message, options },
  onClose,
}: AlertCardProps): ReactElement {
  return (
    <Card role="alertdialog" aria-label={title} style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.text}
      >
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <Caption variant="callout" isCentered>
            {message}
          </Caption>
        )}
      </ScrollView>
      {options.map(({ label, icon, variant = 'secondary' }, optionIndex) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={variant}
          onPress={() => onClose(optionIndex)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxHeight: '85%',
    gap: spacing.sm,
    marginHorizontal: spacing.xxl,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { gap: spacing.sm, padding: spacing.sm },
});
