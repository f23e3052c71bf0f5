import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useUpdateVenue } from '../../../hooks/useVenueConsole';
import type { ApiSchemas } from '../../../services/api.types';

/** Guards a form's unsaved input, and closes the form once its changes are saved. */
export function useSaveVenue(venueId: string, hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const request = useUpdateVenue(venueId);
  const markSaved = useDiscardGuard(hasUnsavedInput);
  const saveChanges = (changes: ApiSchemas['VenueChanges']) =>
    request.mutate(changes, {
      onSuccess: () => {
        markSaved();
        navigation.goBack();
      },
    });
  return { request, saveChanges };
}
