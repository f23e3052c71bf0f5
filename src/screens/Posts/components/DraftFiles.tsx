import { LIMITS } from '@outdo/domain';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeMedia } from '../../../components/media/describeMedia';
import { MediaThumbnail } from '../../../components/media';
import {
  Button,
  Column,
  Icon,
  Notice,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
  Touchable,
} from '../../../components/ui';
import { usePostDraftStore } from '../../../hooks/usePostDraft';
import type { DraftFile } from '../../../store/postDraft.store';
import { colors, heights, radii, spacing } from '../../../theme';

/** The draft's photos and videos with the progress of each, and what went wrong with any. */
export function DraftFiles({ files }: { files: DraftFile[] }) {
  const store = usePostDraftStore();
  if (files.length === 0) return null;
  const labels = files.map(({ file }, index) => describeMedia(file.type, index, files.length));
  const [failureMessage] = files.flatMap(({ upload }) => (upload.state === 'failed' ? [upload.message] : []));
  return (
    <Column gap={spacing.md}>
      <Row justify="space-between" gap={spacing.md}>
        <SectionHeader title="Photos and videos" />
        <Text variant="secondary">{`${files.length} of ${LIMITS.postMediaCount}`}</Text>
      </Row>
      {failureMessage && (
        <Notice
          icon="cloud-offline-outline"
          color={colors.warning}
          message={`The upload didn't finish. ${failureMessage}`}
          action={
            <Button
              label="Retry"
              variant="secondary"
              isSmall
              onPress={() => store.restartUploads('failed')}
            />
          }
        />
      )}
      {files.map(
        ({ key, upload }, index) =>
          upload.state === 'rejected' && (
            <Notice
              key={key}
              icon="alert-circle"
              color={colors.error}
              message={`${labels[index]}: ${upload.message}`}
            />
          ),
      )}
      <Row isWrapping style={{ margin: -spacing.xs }}>
        {files.map((draftFile, index) => (
          <DraftFileTile key={draftFile.key} draftFile={draftFile} label={labels[index] ?? ''} />
        ))}
      </Row>
    </Column>
  );
}

function DraftFileTile({ draftFile: { key, file, upload }, label }: { draftFile: DraftFile; label: string }) {
  const store = usePostDraftStore();
  const fraction = useStore(store.progress, (progress) => progress[key] ?? 0);
  const media = upload.state === 'uploaded' ? upload.media : undefined;
  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        {/* The system may have cleared the picker's copy since the draft was stored. */}
        <MediaThumbnail
          type={file.type}
          uri={media?.thumbnailUrl ?? file.uri}
          placeholderUri={file.uri}
          durationS={media?.durationS ?? file.durationS}
        />
        {upload.state !== 'uploaded' && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {upload.state === 'uploading' && (
              <>
                <Text variant="numeral">{`${Math.round(fraction * 100)}%`}</Text>
                <ProgressBar fraction={fraction} label={`Uploading ${label}`} height={4} />
              </>
            )}
            {upload.state === 'failed' && <Icon name="cloud-offline" size={26} color={colors.warning} />}
            {upload.state === 'rejected' && <Icon name="alert-circle" size={26} color={colors.error} />}
          </View>
        )}
        <Touchable
          aria-label={`Remove ${label}`}
          onPress={() => store.removeFile(key)}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.control },
  overlay: {
    padding: spacing.md,
    paddingTop: spacing.xl,
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  removeButton: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    padding: 6,
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.background },
});
