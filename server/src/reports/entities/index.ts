import { Report } from './report.entity';

export const reportEntities = [Report];
