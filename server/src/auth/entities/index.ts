import { StoredSession } from './session.entity';
import { VerificationCode } from './verification-code.entity';

export const authEntities = [StoredSession, VerificationCode];
