import { Block } from './block.entity';
import { Follow, FollowRequest } from './follow.entity';

export const followEntities = [Block, Follow, FollowRequest];
