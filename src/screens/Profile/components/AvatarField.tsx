import { Avatar, Button, Column, Row } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useConfirmation } from '../../../hooks/useAppContext';
import { useMediaPicker, useSetAvatar } from '../../../hooks/useMedia';
import { colors, spacing } from '../../../theme';

/** Saves at once, apart from the form around it. */
export function AvatarField() {
  const user = useCurrentUser();
  const pickMedia = useMediaPicker();
  const setAvatar = useSetAvatar();
  const requestConfirmation = useConfirmation();
  const changePhoto = async () => {
    const [photo] = await pickMedia({ maxCount: 1, hasSquareCrop: true });
    if (photo) setAvatar.mutate(photo);
  };
  const removePhoto = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your photo?',
      message: 'Other athletes see your initials instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) setAvatar.mutate(null);
  };
  return (
    <Column align="center" gap={spacing.md}>
      <Avatar user={user} size={96} ringColor={colors.accent} />
      <Row gap={spacing.sm} justify="center" isWrapping>
        <Button
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          icon="camera-outline"
          variant="secondary"
          isSmall
          isLoading={setAvatar.isPending}
          onPress={changePhoto}
        />
        {user.avatarUrl && !setAvatar.isPending ? (
          <Button label="Remove photo" variant="destructive" isSmall onPress={removePhoto} />
        ) : null}
      </Row>
    </Column>
  );
}
