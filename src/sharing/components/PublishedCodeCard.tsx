import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { accent, spacing } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatDayAndTime } from '../../utils/formatDate';
import { useCodeActions } from '../hooks/useCodeActions';
import type { PublishedShare } from '../models/apiContract';

interface PublishedCodeCardProps {
  share: PublishedShare;
  isRevoking: boolean;
  onRevoke: () => unknown;
}

export function PublishedCodeCard({
  share: { code, workoutName, createdAt },
  isRevoking,
  onRevoke,
}: PublishedCodeCardProps): ReactElement {
  const today = useToday();
  const { copyCode, sendCode } = useCodeActions();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Figure size="large" value={code} color={accent.color} />
        </View>
        <IconButton
          icon="content-copy"
          label={`Copy ${code}`}
          onPress={() => copyCode(code)}
        />
        <IconButton
          icon="export-variant"
          label={`Send ${code}`}
          onPress={() => sendCode(workoutName, code)}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="headline">{workoutName}</AppText>
          <Caption>
            Published {formatDayAndTime(createdAt, 'short', today)}
          </Caption>
        </View>
        <Button
          isCompact
          variant="destructive"
          label="Revoke"
          accessibleName={`Revoke ${code}`}
          isBusy={isRevoking}
          onPress={onRevoke}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
