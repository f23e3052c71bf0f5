import { INVITE_CODE_LENGTH, parseInviteCode } from '@outdo/domain';
import { useEffect, useState } from 'react';
import {
  Button,
  Column,
  EmptyState,
  FormError,
  Header,
  Screen,
  ScrollContent,
  TextField,
} from '../../components/ui';
import { useRedeemInviteCode } from '../../hooks/useChallengeActions';
import type { ScreenProps } from '../../routes';
import { hasErrorCode } from '../../services/ApiError';
import { textStyles } from '../../theme';

/** Opens the challenge of a typed code, or at once that of an invite link. */
export function ChallengeCodeScreen({ route, navigation }: ScreenProps<'ChallengeCode'>) {
  const linkedCode = route.params?.inviteCode;
  const [text, setText] = useState(linkedCode ?? '');
  const [isMalformed, setIsMalformed] = useState(false);
  const { mutate: redeemCode, reset, data: challenge, error, isPending } = useRedeemInviteCode();
  const isUnknown = hasErrorCode(error, 'not_found');

  useEffect(() => {
    if (linkedCode) redeemCode(linkedCode);
  }, [linkedCode, redeemCode]);
  useEffect(() => {
    if (challenge) navigation.replace('ChallengeDetail', { challengeId: challenge.id });
  }, [challenge, navigation]);

  const submitCode = () => {
    const inviteCode = parseInviteCode(text);
    setIsMalformed(inviteCode === null);
    if (inviteCode) redeemCode(inviteCode);
  };
  const changeText = (value: string) => {
    setText(value);
    setIsMalformed(false);
    reset();
  };
  const unknownMessage = isUnknown
    ? 'No challenge has this code. It may have been replaced, so ask for the new one.'
    : undefined;

  return (
    <Screen
      header={<Header title="Join with a code" isModal />}
      footer={<Button label="Find the challenge" flex={1} isLoading={isPending} onPress={submitCode} />}
    >
      <ScrollContent>
        <Column>
          <EmptyState
            isCompact
            icon="key"
            title="Got an invitation?"
            message="Type the code or paste the link. You see the challenge before you join."
          />
        </Column>
        <TextField
          label="Code or link"
          placeholder="K7M2-9XQ4"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          error={
            isMalformed
              ? `A code has ${INVITE_CODE_LENGTH} letters and digits. Check it and try again.`
              : unknownMessage
          }
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          style={[textStyles.cardTitle, { letterSpacing: 2 }]}
        />
        <FormError error={isUnknown ? null : error} onRetry={submitCode} />
      </ScrollContent>
    </Screen>
  );
}
