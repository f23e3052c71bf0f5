import { CardsSkeleton, Header, Screen, ScrollContent } from '../../components/ui';
import { useRecordingState } from '../../hooks/useRecording';
import type { ScreenProps } from '../../routes';
import { LiveRecorder } from './components/LiveRecorder';
import { LocationGate } from './components/LocationGate';
import { ReadyRecorder } from './components/ReadyRecorder';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const { status, recording } = useRecordingState();
  if (recording) return <LiveRecorder key={recording.id} recording={recording} status={status} />;

  const placeholder = (
    <Screen header={<Header isModal />}>
      <ScrollContent>
        <CardsSkeleton heights={[360, 140, 52]} />
      </ScrollContent>
    </Screen>
  );
  if (status === 'restoring') return placeholder;
  return (
    <LocationGate placeholder={placeholder}>
      <ReadyRecorder initialSport={route.params?.sport} />
    </LocationGate>
  );
}
