import { RateLimitCounter } from './rate-limit.entity';
import { SocketAttachment } from './socket-attachment.entity';

export const commonEntities = [RateLimitCounter, SocketAttachment];
