import {
  formatDistance,
  formatDuration,
  MIN_ACTIVITY_DISTANCE_M,
  MIN_ACTIVITY_DURATION_S,
} from '@outdo/domain';
import { useNavigation } from '@react-navigation/native';
import { useConfirmation, useGateways, useToast } from '../../../hooks/useAppContext';
import { useRecordingStore } from '../../../hooks/useRecording';
import type { Recording } from '../../../store/recording/Recording';

export function useRecorderControls(recording: Recording) {
  const navigation = useNavigation();
  const { haptics, links, location } = useGateways();
  const store = useRecordingStore();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showStorageError = () =>
    showToast({ message: "That wasn't saved. Check that your phone has free space.", tone: 'error' });

  const discardRecording = () => store.clearRecording().catch(showStorageError);

  const pauseRecording = () => {
    haptics.playSelection();
    return store.pauseRecording().catch(showStorageError);
  };

  const resumeRecording = async () => {
    haptics.playSelection();
    // The permission can have changed since the start, which is one way for the system to end the app.
    if ((await location.requestAccess()) !== 'granted') {
      const action = { label: 'Open settings', onPress: () => void links.openAppSettings() };
      return showToast({ message: 'Turn on precise location to resume.', tone: 'error', action });
    }
    await store
      .resumeRecording()
      .catch(() => showToast({ message: "That didn't resume. Try again.", tone: 'error' }));
  };

  const finishRecording = async () => {
    haptics.playSuccess();
    await store.stopRecording().catch(showStorageError);
    const { metrics, routes } = recording.getLiveMetrics().track;
    const { distanceM, durationS } = metrics;
    if (distanceM >= MIN_ACTIVITY_DISTANCE_M && durationS >= MIN_ACTIVITY_DURATION_S)
      return navigation.navigate('RecordingSummary');

    const isEmpty = routes.length === 0;
    const isDiscarded = await requestConfirmation({
      title: 'Discard?',
      message: isEmpty
        ? "GPS hasn't recorded anything yet, so there's nothing to save."
        : `This ${recording.sport} is only ${formatDistance(distanceM)} in ${formatDuration(durationS)}.`,
      confirmLabel: 'Discard',
      cancelLabel: isEmpty ? 'Go back' : 'Keep it',
      isDestructive: true,
    });
    if (isDiscarded) await discardRecording();
    else if (!isEmpty) navigation.navigate('RecordingSummary');
  };

  return { pauseRecording, resumeRecording, finishRecording, discardRecording };
}
