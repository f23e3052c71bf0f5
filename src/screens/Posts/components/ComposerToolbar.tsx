import { ATTACHMENT_TYPES, LIMITS } from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Row, Text, Touchable } from '../../../components/ui';
import { useToast } from '../../../hooks/useAppContext';
import { useMediaPicker } from '../../../hooks/useMedia';
import { usePostDraftStore } from '../../../hooks/usePostDraft';
import type { PostDraft } from '../../../store/postDraft.store';
import { colors, heights, radii, spacing } from '../../../theme';
import { ATTACHMENT_OPTIONS } from '../attachmentOptions';

export function ComposerToolbar({ draft }: { draft: PostDraft }) {
  const navigation = useNavigation();
  const store = usePostDraftStore();
  const pickMedia = useMediaPicker();
  const showToast = useToast();

  const addFiles = async () => {
    const maxCount = LIMITS.postMediaCount - draft.files.length;
    if (maxCount === 0)
      showToast({ message: `A post holds up to ${LIMITS.postMediaCount} photos and videos.` });
    else store.addFiles(await pickMedia({ maxCount, allowsVideos: true }));
  };

  return (
    <Row gap={spacing.sm} align="stretch">
      <ToolbarButton
        label="Photos"
        actionLabel="Add photos or videos"
        icon="images-outline"
        isActive={draft.files.length > 0}
        onPress={addFiles}
      />
      {ATTACHMENT_TYPES.map((type) => (
        <ToolbarButton
          key={type}
          {...ATTACHMENT_OPTIONS[type]}
          isActive={draft.attachment?.type === type}
          onPress={() => navigation.navigate('PostAttachmentPicker', { type })}
        />
      ))}
    </Row>
  );
}

interface ToolbarButtonProps {
  label: string;
  /** The accessibility label. */
  actionLabel: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

function ToolbarButton({ label, actionLabel, icon, isActive, onPress }: ToolbarButtonProps) {
  return (
    <Touchable
      aria-label={actionLabel}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Icon name={icon} color={colors.accent} />
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: heights.row,
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeButton: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
