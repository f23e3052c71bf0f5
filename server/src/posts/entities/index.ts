import { Comment } from './comment.entity';
import { Like } from './like.entity';
import { PostMedia } from './post-media.entity';
import { Post } from './post.entity';

export const postEntities = [Comment, Like, Post, PostMedia];
