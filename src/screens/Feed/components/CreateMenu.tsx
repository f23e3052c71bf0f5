import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton, MenuSheet } from '../../../components/ui';
import { usePostDraftStore } from '../../../hooks/usePostDraft';
import { hasOwnContent } from '../../../store/postDraft.store';

export function CreateMenu() {
  const navigation = useNavigation();
  const hasDraft = useStore(usePostDraftStore().draft, hasOwnContent);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label="Create" onPress={() => setIsOpen(true)} />
      <MenuSheet
        title="Create"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          {
            label: 'New challenge',
            subtitle: 'Compete on distance, time or wins',
            icon: 'trophy-outline',
            onPress: () => navigation.navigate('ChallengeForm'),
          },
          {
            label: 'New post',
            subtitle: hasDraft ? 'Continue your draft' : 'Share photos, a run or a result',
            icon: 'create-outline',
            onPress: () => navigation.navigate('PostComposer'),
          },
          {
            label: 'Post a game',
            subtitle: 'Let athletes near you take a seat',
            icon: 'tennisball-outline',
            onPress: () => navigation.navigate('MatchForm', { access: 'public' }),
          },
          {
            label: 'Record',
            subtitle: 'Track a run or a ride',
            icon: 'radio-button-on',
            onPress: () => navigation.navigate('Record'),
          },
        ]}
      />
    </>
  );
}
