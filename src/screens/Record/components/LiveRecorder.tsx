import { LiveChallengeProgress } from '../../../components/challenges';
import { Button, Notice, Pill } from '../../../components/ui';
import { useLiveMetrics } from '../../../hooks/useRecording';
import type { Recording, RecordingStatus } from '../../../store/recording/Recording';
import { colors } from '../../../theme';
import { Countdown } from './Countdown';
import { HoldToFinishButton } from './HoldToFinishButton';
import { MetricsPanel } from './MetricsPanel';
import { RecorderLayout } from './RecorderLayout';
import { useRecorderControls } from './useRecorderControls';

export function LiveRecorder({ recording, status }: { recording: Recording; status: RecordingStatus }) {
  const { track, timerS, countdownS, gpsQuality } = useLiveMetrics(recording);
  const { pauseRecording, resumeRecording, finishRecording, discardRecording } =
    useRecorderControls(recording);
  const { sport } = recording;
  if (countdownS > 0) return <Countdown sport={sport} remainingS={countdownS} onCancel={discardRecording} />;

  const isRecording = status === 'recording';
  const isPaused = status === 'paused' || (isRecording && track.isAutoPaused);
  const controls = isRecording ? (
    <>
      <Button label="Pause" icon="pause" flex={1} onPress={pauseRecording} />
      <HoldToFinishButton onFinish={finishRecording} />
    </>
  ) : (
    <>
      <Button label="Resume" icon="play" flex={1} onPress={resumeRecording} />
      <Button
        label={status === 'paused' ? 'Finish' : 'Save'}
        icon="flag"
        variant="secondary"
        flex={1}
        onPress={finishRecording}
      />
    </>
  );

  return (
    <RecorderLayout
      closeLabel="Minimise"
      gpsQuality={isRecording || gpsQuality !== 'none' ? gpsQuality : null}
      routes={track.routes}
      position={track.lastFix}
      badge={
        isPaused && (
          <Pill
            label={isRecording ? 'Auto-paused' : 'Paused'}
            icon="pause"
            color={colors.warning}
            variant="solid"
          />
        )
      }
      controls={controls}
    >
      {status === 'interrupted' && (
        <Notice
          icon="shield-checkmark"
          color={colors.success}
          message={`Outdo closed, but your ${sport} is safe. Resume it, or save it as it is.`}
        />
      )}
      <MetricsPanel
        sport={sport}
        metrics={track.metrics}
        timerS={timerS}
        currentSpeedMps={isRecording && gpsQuality !== 'none' ? track.currentSpeedMps : 0}
        isDimmed={isPaused}
      />
      <LiveChallengeProgress sport={sport} distanceM={track.metrics.distanceM} />
    </RecorderLayout>
  );
}
