import { Button, EmptyState, type IconName, Sheet } from '../../../components/ui';
import { colors } from '../../../theme';
import type { ClipFailure } from '../ClipSession';

type ClipProblem = ClipFailure | 'galleryDenied';

const PROBLEMS: Record<
  ClipProblem,
  { heading: string; icon: IconName; title: string; message: string; actionLabel: string }
> = {
  galleryDenied: {
    heading: 'Not saved yet',
    icon: 'images-outline',
    title: 'Allow saving to your gallery',
    message:
      'Let Outdo add photos and videos in Settings, then tap Save again. Your clip is ready and waiting.',
    actionLabel: 'Open Settings',
  },
  noEncoder: {
    heading: 'No video',
    icon: 'videocam-off-outline',
    title: "This phone can't make videos",
    message: 'A system update may fix that. You can make a photo of your route right now.',
    actionLabel: 'Make a photo',
  },
  interrupted: {
    heading: 'Not finished',
    icon: 'pause-circle-outline',
    title: 'Your clip was interrupted',
    message: 'Keep Outdo open on screen until it reaches 100%. Your choices are still here.',
    actionLabel: 'Try again',
  },
  notWritten: {
    heading: 'Not finished',
    icon: 'file-tray-full-outline',
    title: "Your clip couldn't be stored",
    message: 'Your phone may be full. Free up some space, then try again.',
    actionLabel: 'Try again',
  },
};

interface ClipProblemSheetProps {
  problem: ClipProblem;
  onResolve: () => void;
  onShare: () => void;
  onClose: () => void;
}

export function ClipProblemSheet({ problem, onResolve, onShare, onClose }: ClipProblemSheetProps) {
  const { heading, actionLabel, ...content } = PROBLEMS[problem];
  return (
    <Sheet title={heading} isOpen onClose={onClose}>
      <EmptyState {...content} color={colors.warning} isCompact />
      <Button label={actionLabel} onPress={onResolve} />
      {problem === 'galleryDenied' && <Button label="Share instead" variant="secondary" onPress={onShare} />}
    </Sheet>
  );
}
