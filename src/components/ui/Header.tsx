import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { heights, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** A form or flow closes; a detail screen goes back. */
  isModal?: boolean;
  /** For a header over a map or a photo. */
  isSolid?: boolean;
}

/** The header of a stacked screen. Its children are the actions on the right. */
export function Header({ title, isModal, isSolid, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <Bar>
      <Side>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          variant={isSolid ? 'solid' : 'glass'}
          onPress={() => navigation.goBack()}
        />
      </Side>
      {title ? (
        <Text variant="section" role="heading" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      <Side style={{ justifyContent: 'flex-end' }}>
        <Actions>{children}</Actions>
      </Side>
    </Bar>
  );
}

/** The header of a tab. Its children are the actions on the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: ReactNode }>) {
  return (
    <Bar style={{ justifyContent: 'space-between' }}>
      {typeof title === 'string' ? (
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
      ) : (
        title
      )}
      <Row gap={spacing.sm}>{children}</Row>
    </Bar>
  );
}

const Bar = styled.View`
  min-height: ${heights.touchTarget + 2 * spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.gutter}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;

const Side = styled.View`
  flex-grow: 1;
  flex-direction: row;
`;

/** As wide as the back button when it is empty, which keeps the title centred. */
const Actions = styled.View`
  min-width: ${heights.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
`;
