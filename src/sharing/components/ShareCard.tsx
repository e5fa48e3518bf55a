import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { EqualColumns } from '../../components/EqualColumns';
import { palette, spacing } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import type { RequestSignIn } from '../hooks/useAuthorizedCall';
import { useCodeActions } from '../hooks/useCodeActions';
import { useRevokeShare } from '../hooks/useRevokeShare';
import type { ShareContent } from '../hooks/useShareContent';
import { CodeDisplay } from './CodeDisplay';
import { PayloadCard } from './PayloadCard';

const THUMBNAIL_COUNT = 4;

interface ShareCardProps {
  content: ShareContent;
  requestSignIn: RequestSignIn;
}

/** The workout to share, with its code once it is published. */
export function ShareCard({
  content: { payload, code },
  requestSignIn,
}: ShareCardProps): ReactElement {
  const { copyCode } = useCodeActions();
  const { confirmRevocation, pendingCode } = useRevokeShare(requestSignIn);

  if (!code) {
    return (
      <PayloadCard payload={payload}>
        <View style={styles.thumbnails}>
          {payload.exercises.slice(0, THUMBNAIL_COUNT).map(exercise => (
            <ExerciseThumbnail key={exercise.id} exercise={exercise} />
          ))}
        </View>
        <Caption variant="callout">
          Publish to get a code. Anyone who has it can save a copy, until you
          revoke it.
        </Caption>
      </PayloadCard>
    );
  }
  return (
    <PayloadCard payload={payload}>
      <CodeDisplay code={code} color={palette[payload.color].color} />
      <Caption isCentered>Anyone with this code can save a copy.</Caption>
      <EqualColumns>
        <Button
          isCompact
          variant="secondary"
          icon="content-copy"
          label="Copy"
          onPress={() => copyCode(code)}
        />
        <Button
          isCompact
          variant="destructive"
          icon="link-variant-off"
          label="Revoke"
          isBusy={pendingCode === code}
          onPress={() => confirmRevocation(code)}
        />
      </EqualColumns>
    </PayloadCard>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
});
