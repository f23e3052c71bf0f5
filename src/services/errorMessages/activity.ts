import type { ErrorMessages } from './ErrorMessages';

export const activityErrorMessages: ErrorMessages = {
  activity_deleted: 'You deleted this activity, so it was not uploaded again.',
  activity_id_taken: 'This activity belongs to another account.',
  points_in_future: "It was recorded in the future. Check your phone's date and time.",
  not_activity_owner: 'Only the athlete who recorded this can change it.',
  not_segment_creator: 'Only the athlete who created this route can remove it.',
  invalid_segment_range: "That stretch can't be a route. Move the start or the finish.",
  segment_has_gap: 'That stretch has a gap in the recording. Pick one without a pause.',
};
