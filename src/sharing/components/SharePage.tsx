import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { getUserMessage } from '../../utils/UserFacingError';
import type { RequestSignIn } from '../hooks/useAuthorizedCall';
import { useCodeActions } from '../hooks/useCodeActions';
import { usePublishing } from '../hooks/usePublishing';
import type { ShareContent } from '../hooks/useShareContent';
import { hasFailureReason } from '../models/ShareApiError';
import { PayloadContents } from './PayloadContents';
import { ShareCard } from './ShareCard';

interface SharePageProps {
  content: ShareContent;
  requestSignIn: RequestSignIn;
  onBack: () => void;
}

function FailureNotice({ error }: { error: Error }): ReactElement {
  return hasFailureReason(error, 'offline') ? (
    <Notice severity="warning" message="Connect to share" />
  ) : (
    <Notice severity="error" message={getUserMessage(error)} />
  );
}

export function SharePage({
  content,
  requestSignIn,
  onBack,
}: SharePageProps): ReactElement {
  const { payload, code, hasChangedSincePublishing } = content;
  const { sendCode } = useCodeActions();
  const { publishWorkout, isPublishing, error } = usePublishing(
    content,
    requestSignIn,
  );

  const footer = (
    <>
      {error && <FailureNotice error={error} />}
      {code && !hasChangedSincePublishing ? (
        <Button
          icon="export-variant"
          label="Send code"
          onPress={() => sendCode(payload.name, code)}
        />
      ) : (
        <Button
          icon="cloud-upload-outline"
          label={code ? 'Publish new code' : 'Publish'}
          isBusy={isPublishing}
          onPress={publishWorkout}
        />
      )}
    </>
  );

  return (
    <Screen title="Share workout" onBack={onBack} footer={footer}>
      <ScreenScrollView>
        {hasChangedSincePublishing && (
          <Notice
            severity="info"
            message={`This workout has changed since you published it. ${code} gives the earlier version until you revoke it, here or in Settings.`}
          />
        )}
        <ShareCard content={content} requestSignIn={requestSignIn} />
        <PayloadContents payload={payload} />
      </ScreenScrollView>
    </Screen>
  );
}
