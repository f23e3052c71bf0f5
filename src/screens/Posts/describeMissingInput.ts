import { hasOwnContent, type PostDraft, type Upload } from '../../store/postDraft.store';

/** Returns what keeps the draft from being posted, as the label of the disabled button. */
export function describeMissingInput(draft: PostDraft): string | undefined {
  const countFiles = (state: Upload['state']) =>
    draft.files.filter(({ upload }) => upload.state === state).length;
  if (countFiles('uploading') > 0)
    return `Uploading · ${countFiles('uploaded')} of ${draft.files.length} done`;
  if (countFiles('rejected') > 0) return 'Remove the marked files to post';
  if (countFiles('failed') > 0) return 'Finish the upload to post';
  return hasOwnContent(draft) || draft.attachment ? undefined : 'Write or add something to post';
}
