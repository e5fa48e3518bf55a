import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import type { DraftPhoto } from '../../hooks/useDraftPhoto';
import type { ExerciseFormState } from '../../hooks/useExerciseForm';
import { ExercisePicture } from '../ExercisePicture';

const PICTURE_SIZE = 2 * sizes.button + spacing.sm;

interface PhotoFieldProps {
  form: ExerciseFormState;
  photo: DraftPhoto;
}

export function PhotoField({
  form: { draft, updateDraft },
  photo: { isPicking, isCameraDenied, pickPhoto, openSettings },
}: PhotoFieldProps): ReactElement {
  const { newPhotoBase64, photoFileName } = draft;
  const hasPhoto = newPhotoBase64 !== null || photoFileName !== null;
  const newPhotoUri = useMemo(
    () => newPhotoBase64 && `data:image/jpeg;base64,${newPhotoBase64}`,
    [newPhotoBase64],
  );
  const picture = newPhotoUri ? (
    <Image source={newPhotoUri} cachePolicy="none" style={styles.photo} />
  ) : (
    <ExercisePicture exercise={draft} illustrationMargin={spacing.xs} />
  );

  return (
    <>
      <View style={styles.row}>
        <View style={styles.frame}>
          {isPicking ? <LoadingState /> : picture}
          {hasPhoto && !isPicking && (
            <IconButton
              variant="control"
              icon="trash-can-outline"
              label="Remove photo"
              onPress={() =>
                updateDraft({ newPhotoBase64: null, photoFileName: null })
              }
              style={styles.removeButton}
            />
          )}
        </View>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="image-outline"
            label="Gallery"
            accessibleName="Choose photo from gallery"
            isDisabled={isPicking}
            onPress={() => pickPhoto('gallery')}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label="Camera"
            accessibleName="Take photo with camera"
            isDisabled={isPicking}
            onPress={() => pickPhoto('camera')}
          />
        </View>
      </View>
      {isCameraDenied && (
        <Notice
          severity="warning"
          message="Camera access is off. Allow it in Settings, choose a photo instead, or save without one."
        >
          <Button
            variant="secondary"
            isCompact
            label="Open Settings"
            onPress={openSettings}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  frame: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  photo: { flex: 1 },
  removeButton: {
    position: 'absolute',
    right: spacing.xxs,
    bottom: spacing.xxs,
  },
  buttons: { flex: 1, gap: spacing.sm },
});
