import { Avatar, Card, Column, Divider, Row, Text, Touchable } from '../../../components/ui';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import { spacing } from '../../../theme';
import { describeSuggestion } from '../suggestionText';
import { SuggestionActions, type SuggestionActionsProps } from './SuggestionActions';
import { EvennessPill, SuggestionReasons, SuggestionStats } from './SuggestionFacts';

export function SuggestionListItem(props: SuggestionActionsProps) {
  const { sport, suggestion } = props;
  const { user } = suggestion;
  const openAthlete = useOpenAthlete();
  return (
    <Card testID="suggestion-row" padding={14} gap={10}>
      <Touchable aria-label={`Open the profile of ${user.displayName}`} onPress={() => openAthlete(user.id)}>
        <Row gap={spacing.md}>
          <Avatar user={user} size={46} />
          <Column flex={1}>
            <Row justify="space-between" gap={spacing.xs} isWrapping>
              <Text variant="cardTitleSmall" numberOfLines={1}>
                {user.displayName}
              </Text>
              <EvennessPill sport={sport} suggestion={suggestion} />
            </Row>
            <Text variant="secondary">{describeSuggestion(sport, suggestion)}</Text>
          </Column>
        </Row>
      </Touchable>
      <SuggestionStats sport={sport} suggestion={suggestion} isCompact />
      <Divider />
      <SuggestionReasons sport={sport} suggestion={suggestion} isCompact />
      <SuggestionActions {...props} isInList />
    </Card>
  );
}
