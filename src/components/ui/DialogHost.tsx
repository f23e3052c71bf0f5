import { Modal } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useAppContext } from '../../hooks/useAppContext';
import { colors, spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Shows the dialog that `useConfirmation` requested. */
export function DialogHost() {
  const dialog = useStore(useAppContext().overlays, (state) => state.dialog);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => dialog.answer(false)}
    >
      <Scrim>
        <Card gap={spacing.sm} padding={20} style={{ width: '100%', maxWidth: 360 }}>
          <Text variant="cardTitle" role="heading">
            {dialog.title}
          </Text>
          <Text color={colors.textSecondary} style={{ marginBottom: spacing.md }}>
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            onPress={() => dialog.answer(true)}
          />
          <Button
            label={dialog.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => dialog.answer(false)}
          />
        </Card>
      </Scrim>
    </Modal>
  );
}

const Scrim = styled.View`
  flex: 1;
  padding: ${spacing.xl}px;
  align-items: center;
  justify-content: center;
  background-color: ${colors.scrim};
`;
