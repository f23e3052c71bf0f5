import { PostAttachmentPickerScreen } from '../../screens/Posts/PostAttachmentPickerScreen';
import { PostComposerScreen } from '../../screens/Posts/PostComposerScreen';
import { PostDetailScreen } from '../../screens/Posts/PostDetailScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const postScreens: ScreenDefinitions = {
  PostDetail: { component: PostDetailScreen, path: 'posts/:postId' },
  PostComposer: { component: PostComposerScreen, options: FORM_OPTIONS },
  PostAttachmentPicker: { component: PostAttachmentPickerScreen },
};
